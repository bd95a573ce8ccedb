export { CompanyScreen as default } from "@/features/settings/company-screen";
