export { NewYachtScreen as default } from "@/features/yachts/yacht-form-screen";
