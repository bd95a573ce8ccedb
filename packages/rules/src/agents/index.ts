export * from "./chart-scale.ts";
export * from "./links.ts";
export * from "./performance.ts";
export * from "./periods.ts";
export * from "./ranking.ts";
export * from "./statement.ts";
