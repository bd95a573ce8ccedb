import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

// V8 shares compiled WebAssembly between threads for as long as one of them holds it.
// Without this, each embedded database that a test opens compiles PostgreSQL again.
const pglite = createRequire(import.meta.url).resolve("@electric-sql/pglite");
globalThis.compiledPglite ??= new WebAssembly.Module(
  readFileSync(join(pglite, "../pglite.wasm")),
);
