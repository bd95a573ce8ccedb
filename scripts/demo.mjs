import { installAndBuild, importTypeScript } from "./lib/workspace.mjs";

await installAndBuild();
await importTypeScript("tests/demo/run-demo.ts");
