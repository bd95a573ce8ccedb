import { importTypeScript, installAndBuild } from "./lib/workspace.mjs";

await installAndBuild();
await importTypeScript("tests/install/make-release-backup.ts");
