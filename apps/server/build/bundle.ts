import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { rolldown } from "rolldown";
import rootManifest from "../../../package.json" with { type: "json" };
import {
  emptyDatabaseFile,
  makeEmptyDatabase,
} from "../src/common/database/embedded/empty-database.ts";
import { distDir } from "../src/paths.ts";

const sourceDir = join(distDir, "../src");

/** Native code, and libraries that read their own files. `npm install` brings these. */
const INSTALLED = Object.keys(rootManifest.dependencies);
/** What Nest, pg and ws use only if it happens to be installed. */
const OPTIONAL = [
  "@nestjs/microservices",
  "@nestjs/websockets",
  "bufferutil",
  "class-transformer",
  "class-validator",
  "pg-native",
  "utf-8-validate",
];

function isExternal(id: string): boolean {
  return [...INSTALLED, ...OPTIONAL].some(
    (name) => id === name || id.startsWith(`${name}/`),
  );
}

/** A server that is starting from dist/ never reads half a file. */
async function replaceFile(path: string, content: Uint8Array): Promise<void> {
  if (existsSync(path) && (await readFile(path)).equals(content)) return;
  await mkdir(distDir, { recursive: true });
  const partial = `${path}.${process.pid}`;
  await writeFile(partial, content);
  await rename(partial, path);
}

/** Writes one self-contained file, which starts far sooner than thousands of modules. */
export async function bundle(entry: string): Promise<void> {
  const build = await rolldown({
    input: join(sourceDir, entry),
    tsconfig: join(sourceDir, "../tsconfig.json"),
    platform: "node",
    external: isExternal,
  });
  const { output } = await build.generate({
    format: "esm",
    codeSplitting: false,
    // Nest reads the names of classes.
    keepNames: true,
    comments: { legal: true, annotation: false, jsdoc: false },
  });
  await build.close();
  await replaceFile(
    join(distDir, `${basename(entry, ".ts")}.js`),
    Buffer.from(output[0].code),
  );
}

/** Everything that the server loads from dist/ even when it runs from source. */
export async function buildWorkers(): Promise<void> {
  const files = await readdir(sourceDir, { recursive: true });
  await Promise.all(
    files.filter((file) => file.endsWith(".worker.ts")).map(bundle),
  );
  if (!existsSync(emptyDatabaseFile))
    await replaceFile(emptyDatabaseFile, await makeEmptyDatabase());
}
