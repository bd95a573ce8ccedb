#!/usr/bin/env node
import { existsSync } from "node:fs";

const server = new URL("../apps/server/dist/main.js", import.meta.url);

if (!existsSync(server)) {
  console.error("The server is not built yet. Run: npm run build");
  process.exit(1);
}
if (existsSync(".env")) process.loadEnvFile();
await import(server.href);
