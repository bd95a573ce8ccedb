export { buildWorkers as setup } from "../../build/bundle.ts";
