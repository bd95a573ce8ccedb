import { buildWorkers, bundle } from "./bundle.ts";

await Promise.all([bundle("main.ts"), buildWorkers()]);
