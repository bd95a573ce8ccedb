/** What the mocked native modules hold. */
export const device = {
  keychain: new Map<string, string>(),
  connected: true,
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  files: new Map<string, Uint8Array>(),
  /** What reached the share sheet. */
  shared: [] as { uri: string; mimeType?: string; bytes?: Uint8Array }[],
  /** What the document picker gives next. Null is a cancelled pick. */
  pickedFile: null as {
    name: string;
    mimeType: string;
    bytes: Uint8Array;
  } | null,
};

export function resetDevice() {
  device.keychain.clear();
  device.files.clear();
  Object.assign(device, { connected: true, shared: [], pickedFile: null });
}
