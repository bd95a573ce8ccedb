export { YachtListScreen as default } from "@/features/yachts/yacht-list-screen";
