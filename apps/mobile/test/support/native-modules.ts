import { jest } from "@jest/globals";
import { device as mockDevice } from "./device";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

// The list draws only what fits, so it is given a phone's height.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(60),
  };
});

jest.mock("expo-font", () => ({
  ...jest.requireActual<object>("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock("expo-crypto", () => ({
  getRandomBytes:
    jest.requireActual<typeof import("node:crypto")>("node:crypto").randomBytes,
}));

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) =>
    void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.keychain.delete(key),
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockDevice.connected }),
  addNetworkStateListener(listener: () => void) {
    mockDevice.networkListeners.add(listener);
    return { remove: () => mockDevice.networkListeners.delete(listener) };
  },
}));

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: class {
    uri: string;
    exists = true;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    delete() {
      for (const uri of mockDevice.files.keys())
        if (uri.startsWith(`${this.uri}/`)) mockDevice.files.delete(uri);
    }
  },
  File: class {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    create() {}
    write(bytes: Uint8Array) {
      mockDevice.files.set(this.uri, bytes);
    }
    async arrayBuffer() {
      return Uint8Array.from(mockDevice.files.get(this.uri)!).buffer;
    }
  },
}));

jest.mock("expo-sharing", () => ({
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    mockDevice.shared.push({ uri, mimeType, bytes: mockDevice.files.get(uri) });
  },
}));

jest.mock("expo-document-picker", () => ({
  async getDocumentAsync() {
    if (!mockDevice.pickedFile) return { canceled: true, assets: null };
    const { bytes, ...file } = mockDevice.pickedFile;
    const uri = `file:///cache/${file.name}`;
    mockDevice.files.set(uri, bytes);
    return { canceled: false, assets: [{ ...file, uri, size: bytes.length }] };
  },
}));
