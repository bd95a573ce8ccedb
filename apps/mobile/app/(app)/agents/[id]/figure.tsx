export { FigureScreen as default } from "@/features/agents/figure-screen";
