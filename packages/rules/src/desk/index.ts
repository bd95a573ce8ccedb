export * from "./fleet-filter.ts";
export * from "./free-nights.ts";
export * from "./handovers.ts";
export * from "./sales.ts";
export * from "./season-copies.ts";
