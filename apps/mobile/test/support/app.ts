import { jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  waitFor,
} from "@testing-library/react-native";
import type { Person, StandIn } from "@yacht-charter/stand-in";
import { renderRouter } from "expo-router/testing-library";
import { openQuestion, shownToast } from "@/lib/overlays";
import { queryClient } from "@/lib/api";
import { tokenVault } from "@/lib/session/token-vault";
import { device } from "./device";

/** Lets this much of the app's time pass. */
export async function pass(ms = 500) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Starts the real app from cold against a stand-in. The device keeps its storage from one launch
 * to the next; `as` signs someone in on an empty one.
 */
export async function launchApp(
  standIn: StandIn,
  { as, path = "/" }: { as?: Person; path?: string } = {},
) {
  await cleanupAsync();
  queryClient.clear();
  onlineManager.setOnline(true);
  openQuestion.set(null);
  shownToast.set(null);
  globalThis.fetch = standIn.fetch;
  globalThis.WebSocket = function () {
    return standIn.openSocket();
  } as unknown as typeof WebSocket;
  if (as) {
    await AsyncStorage.clear();
    await tokenVault.write(JSON.stringify(as.tokens));
  }

  const app = renderRouter("./app", { initialUrl: path });
  await screen.findAllByRole("heading");
  await pass();
  return app;
}

export async function setAirplaneMode(standIn: StandIn, on: boolean) {
  device.connected = !on;
  await act(async () => {
    standIn.setOffline(on);
    device.networkListeners.forEach((listener) =>
      listener({ isConnected: !on }),
    );
  });
}

/** Presses the control with this name once it is enabled. Of several, it takes the last, as in a sheet. */
export async function tap(name: string | RegExp, role = "button") {
  const control = await waitFor(() =>
    screen.getAllByRole(role, { name, disabled: false }).at(-1)!,
  );
  await act(async () => void fireEvent.press(control));
}

export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Every value in the device's AsyncStorage. */
export async function storedValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? "");
}
