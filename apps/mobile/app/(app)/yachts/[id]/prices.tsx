export { SeasonPricesScreen as default } from "@/features/yachts/season-prices-screen";
