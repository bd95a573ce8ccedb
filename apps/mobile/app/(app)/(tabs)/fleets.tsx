export { FleetsScreen as default } from "@/features/agent-home/fleets-screen";
