export { PlainStack as default } from "@/features/shell/company-layout";
