export { AgentBookingScreen } from "./agent-booking-screen";
