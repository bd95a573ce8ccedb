import { join } from "node:path";
import { fileURLToPath } from "node:url";

// This file sits directly in src/ and the bundles directly in dist/, so ".." is the same for both.
const serverDir = fileURLToPath(new URL("..", import.meta.url));

export const distDir = join(serverDir, "dist");
export const migrationsDir = join(serverDir, "../../infra/migrations");
export const webAppDir = join(serverDir, "../mobile/dist");

/** The bundle of `<name>.worker.ts`. A thread cannot run TypeScript, so tests use the bundle too. */
export function workerFile(name: string): string {
  return join(distDir, `${name}.worker.js`);
}
