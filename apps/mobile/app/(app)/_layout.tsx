export { CompanyLayout as default } from "@/features/shell/company-layout";

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
