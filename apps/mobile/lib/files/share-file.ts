import type { Download } from "@yacht-charter/client";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { SHARED_FOLDER } from "./cached-files";

/** Opens the share sheet with a file. */
export async function shareFile({
  bytes,
  fileName,
  mediaType,
}: Download): Promise<void> {
  const file = new File(
    Paths.cache,
    SHARED_FOLDER,
    fileName.replace(/[^\p{L}\p{N}._-]/gu, "-"),
  );
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
}
