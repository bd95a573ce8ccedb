import { open, readdir } from "node:fs/promises";
import { join } from "node:path";

/** Windows cannot open a folder to sync it, and journals folder changes by itself. */
export const CAN_SYNC_FOLDERS = process.platform !== "win32";

async function sync(path: string, flags: string): Promise<void> {
  const file = await open(path, flags);
  await file.sync().finally(() => file.close());
}

/** Makes the creation, removal or renaming of the folder's entries survive a power cut. */
export async function syncFolder(path: string): Promise<void> {
  if (CAN_SYNC_FOLDERS) await sync(path, "r");
}

export async function syncTree(path: string): Promise<void> {
  const entries = await readdir(path, { withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  // In batches, to stay under a low limit on open files.
  while (files.length > 0)
    await Promise.all(
      files.splice(0, 32).map(({ name }) => sync(join(path, name), "r+")),
    );
  for (const entry of entries)
    if (entry.isDirectory()) await syncTree(join(path, entry.name));
  await syncFolder(path);
}
