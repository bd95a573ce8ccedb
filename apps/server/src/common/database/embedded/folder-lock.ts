import { closeSync, mkdirSync, openSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { StartupError } from "../../startup-error.ts";

/** Loaded only when needed, so that a server on PostgreSQL also runs where this native code does not. */
function tryLock(fd: number): boolean {
  return createRequire(import.meta.url)("fs-native-extensions").tryLock(fd);
}

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSync(join(dataDir, "lock"), "a", 0o600);
  } catch (error) {
    throw new StartupError(
      `DATA_DIR: cannot write to ${dataDir} (${(error as Error).message}).`,
    );
  }
}

export function isFolderInUse(dataDir: string): boolean {
  const fd = openLockFile(dataDir);
  const free = tryLock(fd);
  closeSync(fd);
  return !free;
}

/**
 * Two processes on one folder would corrupt it silently. The operating system holds
 * this lock, so it ends with the process however that dies. Returns the way to release it.
 */
export function lockFolder(dataDir: string): () => void {
  const fd = openLockFile(dataDir);
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  throw new StartupError(
    `DATA_DIR: another server is already using ${dataDir}. Stop it first, or choose another folder.`,
  );
}
