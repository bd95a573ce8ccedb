import type { ExpoConfig } from "expo/config";
import type { BuildSettings } from "./lib/build-settings";

const SEA_BLUE = "#0F4C75";

const {
  APP_ID = "com.example.yachtcharter",
  SERVER_URL,
  SERVER_PORT,
  SENTRY_DSN,
} = process.env;

if (SERVER_URL && !/^https?:\/\/[^\s/]+/.test(SERVER_URL))
  throw new Error(
    "SERVER_URL must be an address, such as https://charter.example.com.",
  );

const extra: BuildSettings = {
  serverUrl: SERVER_URL,
  serverPort: SERVER_PORT,
  sentryDsn: SENTRY_DSN,
};

const config: ExpoConfig = {
  name: "Yacht Charter",
  slug: "yacht-charter",
  version: "1.0.0",
  scheme: "yachtcharter",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: SEA_BLUE,
    },
    // The offline copy names clients, so it stays out of cloud backups.
    allowBackup: false,
    // Expo's template asks for these. The system's file picker and share sheet need none.
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 240,
        backgroundColor: SEA_BLUE,
      },
    ],
  ],
  experiments: { baseUrl: "/app" },
  extra,
};

export default config;
