export { PerformanceScreen as default } from "@/features/agents/performance-screen";
