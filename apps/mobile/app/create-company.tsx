export { CreateCompanyScreen as default } from "@/features/accounts/create-company-screen";
