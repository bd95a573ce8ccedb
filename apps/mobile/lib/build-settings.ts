import Constants from "expo-constants";

/** What app.config.ts read from the environment. */
export interface BuildSettings {
  serverUrl?: string;
  serverPort?: string;
  sentryDsn?: string;
}

export const buildSettings = (): BuildSettings =>
  Constants.expoConfig?.extra ?? {};
