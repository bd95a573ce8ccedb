export * from "./alternatives.ts";
export * from "./hints.ts";
export * from "./quote.ts";
export * from "./returning-clients.ts";
