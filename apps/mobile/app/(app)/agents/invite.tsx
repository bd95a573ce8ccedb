export { InviteScreen as default } from "@/features/agents/invite-screen";
