export { MembersScreen as default } from "@/features/settings/members-screen";
