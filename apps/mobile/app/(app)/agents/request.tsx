export { RequestLinkScreen as default } from "@/features/agents/request-link-screen";
