import type { Download } from "@yacht-charter/client";

const RELEASE_AFTER_MS = 60_000;

/** A browser downloads the file. */
export async function shareFile({
  bytes,
  fileName,
  mediaType,
}: Download): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
}
