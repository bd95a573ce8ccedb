import { installAndBuild } from "./lib/workspace.mjs";

await installAndBuild();
