export { DayListScreen as default } from "@/features/desk/day-list-screen";
