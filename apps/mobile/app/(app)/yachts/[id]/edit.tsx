export { EditYachtScreen as default } from "@/features/yachts/yacht-form-screen";
