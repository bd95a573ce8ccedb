export { CharterSettingsScreen as default } from "@/features/charter-settings/charter-settings-screen";
