export { WeeksScreen as default } from "@/features/weeks/weeks-screen";
