export { expect } from "@playwright/test";
export * from "@yacht-charter/test-kit/people";
export * from "./fixtures.ts";
export * from "./page.ts";
