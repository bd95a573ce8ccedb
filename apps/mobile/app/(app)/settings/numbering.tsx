export { NumberingScreen as default } from "@/features/settings/numbering-screen";
