export * from "./api-client.ts";
export * from "./errors.ts";
export * from "./live-client.ts";
export type { Download } from "./transport.ts";
