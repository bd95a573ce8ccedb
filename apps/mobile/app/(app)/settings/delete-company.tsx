export { DeleteCompanyScreen as default } from "@/features/settings/delete-company-screen";
