export { RequestScreen as default } from "@/features/agent-home/request-screen";
