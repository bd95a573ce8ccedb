export { MyBookingsScreen as default } from "@/features/agent-home/my-bookings-screen";
