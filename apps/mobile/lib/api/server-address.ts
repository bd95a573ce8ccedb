import Constants from "expo-constants";
import { buildSettings } from "../build-settings";

/** A built app is told its server. In development, the server runs beside Expo's dev server. */
export function serverAddress(): string {
  const { serverUrl, serverPort = "3000" } = buildSettings();
  if (serverUrl) return serverUrl.replace(/\/+$/, "");
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${devHost ?? "localhost"}:${serverPort}`;
}
