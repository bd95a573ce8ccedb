import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { serverAddress } from "./server-address";

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

export function useOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}

/** A Wi-Fi login page also answers, but not in JSON. */
async function serverAnswers(): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  try {
    await (
      await fetch(`${serverAddress()}/health`, { signal: abort.signal })
    ).json();
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The app goes offline when the device loses its network or a call gets no answer.
 * It is online again only once the server answers, since a signal alone proves little.
 */
export function watchConnection(): () => void {
  async function probe(): Promise<void> {
    if (
      !onlineManager.isOnline() &&
      focusManager.isFocused() &&
      (await serverAnswers())
    )
      onlineManager.setOnline(true);
  }
  function onNetwork({ isConnected }: NetworkState): void {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probe();
  }

  // Replaces react-query's own listener, which trusts the browser's word.
  onlineManager.setEventListener(() => undefined);
  void getNetworkStateAsync().then(onNetwork);
  const network = addNetworkStateListener(onNetwork);
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
    void probe();
  });
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => {
    network.remove();
    foreground.remove();
    clearInterval(timer);
  };
}
