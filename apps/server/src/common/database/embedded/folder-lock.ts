import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";
import { tryLock } from "fs-native-extensions";
import { StartUpError } from "../../start-up-error.ts";

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSync(join(dataDir, "lock"), "a", 0o600);
  } catch (error) {
    throw new StartUpError(
      `DATA_DIR: cannot write to ${dataDir} (${(error as Error).message}).`,
    );
  }
}

export class FolderInUseError extends StartUpError {}

/**
 * Two processes on one folder would corrupt it silently. The operating system holds
 * this lock, so it ends with the process however that dies. Returns the way to release it.
 */
export function lockFolder(dataDir: string): () => void {
  const fd = openLockFile(dataDir);
  if (tryLock(fd)) return () => closeSync(fd);
  closeSync(fd);
  throw new FolderInUseError(
    `DATA_DIR: another server is already using ${dataDir}. Stop it first, or choose another folder.`,
  );
}
