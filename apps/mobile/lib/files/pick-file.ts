import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./read-picked";

export interface PickedFile {
  name: string;
  /** As the device reports it, which for CSV varies. The name's ending is a better guide. */
  mediaType: string | undefined;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Null if the user picked nothing. */
export async function pickFile(
  mediaTypes: string[] = ["*/*"],
): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false }))
    .assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    mediaType: asset.mimeType,
    bytes: new Uint8Array(await readPicked(asset)),
  };
}
