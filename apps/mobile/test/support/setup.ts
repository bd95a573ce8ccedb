import "./native-modules";
import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import { complaints } from "./complaints";
import { resetDevice } from "./device";

// The clock is fake, so this waits for the app's own timers and not for the machine.
configure({ asyncUtilTimeout: 5000 });

// Replies arrive between a test's steps, as they do between a user's taps.
const OUTSIDE_ACT = /not wrapped in act\(/;

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  for (const level of ["warn", "error"] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => {
      if (!OUTSIDE_ACT.test(String(parts[0])))
        complaints.push(format(...parts));
    });
});

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
