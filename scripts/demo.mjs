import { installAndBuild, runTypeScript } from "./lib/workspace.mjs";

await installAndBuild();
await runTypeScript("tests/demo/run-demo.ts");
