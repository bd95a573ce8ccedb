import { getDocumentAsync } from "expo-document-picker";
import { readPicked } from "./read-picked";

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Null if the user picked nothing. Any file is offered, since devices disagree on the media type of CSV. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    bytes: new Uint8Array(await readPicked(asset)),
  };
}
