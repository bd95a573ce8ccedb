import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export function readPicked(asset: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(asset.uri).arrayBuffer();
}
