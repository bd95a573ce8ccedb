export { NewBookingScreen as default } from "@/features/booking-form/new-booking-screen";
