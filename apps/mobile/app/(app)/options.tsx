export { OptionsScreen as default } from "@/features/desk/options-screen";
