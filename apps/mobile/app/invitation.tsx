export { InvitationScreen as default } from "@/features/settings/invitation-screen";
