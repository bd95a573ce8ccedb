import type { DocumentPickerAsset } from "expo-document-picker";

export function readPicked(asset: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(asset.file).arrayBuffer();
}
