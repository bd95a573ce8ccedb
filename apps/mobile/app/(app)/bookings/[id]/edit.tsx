export { EditBookingScreen as default } from "@/features/booking-form/edit-booking-screen";
