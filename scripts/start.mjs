import { installAndBuild } from "./lib/workspace.mjs";

await installAndBuild();
await import("../bin/yacht-charter.js");
