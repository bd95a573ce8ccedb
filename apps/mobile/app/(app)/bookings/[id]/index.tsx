export { BookingScreen as default } from "@/features/booking-detail/booking-screen";
