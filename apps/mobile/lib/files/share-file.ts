import type { Download } from "@yacht-charter/client";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

/** Opens the share sheet with a file. */
export async function shareFile({
  bytes,
  fileName,
  mediaType,
}: Download): Promise<void> {
  const file = new File(
    sharedFolder(),
    fileName.replace(/[^\p{L}\p{N}._-]/gu, "-"),
  );
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
}

/** The receiving app may read a file long after the sheet has closed, so they stay until sign-out. */
export function removeSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
