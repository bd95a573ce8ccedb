import { installAndBuild, runTypeScript } from "./lib/workspace.mjs";

await installAndBuild();
await runTypeScript("tests/faults/run-faults.ts");
