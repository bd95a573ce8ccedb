export { BookingSearchScreen as default } from "@/features/desk/booking-search-screen";
