import AsyncStorage from "@react-native-async-storage/async-storage";
import { limits, type RouteName } from "@yacht-charter/protocol";
import { addHours, type Instant, type Money } from "@yacht-charter/rules";

const PREFIX = "yacht-charter.unanswered/";

/** Once the server forgets a key, using it again protects nothing. The hour allows for a wrong clock. */
const LIFE_HOURS = limits.idempotencyDays * 24 - 1;

/** A write that was sent and may have been saved. It names no client, so it can outlast a sign-out. */
export interface UnansweredWrite {
  key: string;
  userId: string | undefined;
  route: RouteName;
  /** The id of the booking, invoice or agent that it is for. */
  subject: string;
  amount: Money;
  sentAt: Instant;
}

// Each has a storage key of its own, so two browser tabs never overwrite each other's.
export function rememberWrite(write: UnansweredWrite): Promise<void> {
  return AsyncStorage.setItem(PREFIX + write.key, JSON.stringify(write));
}

export function forgetWrite(key: string): Promise<void> {
  return AsyncStorage.removeItem(PREFIX + key);
}

/** Latest first. Those that have lapsed are removed on the way. */
export async function unansweredWrites(): Promise<UnansweredWrite[]> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) =>
    name.startsWith(PREFIX),
  );
  const oldest = addHours(new Date().toISOString(), -LIFE_HOURS);
  const writes: UnansweredWrite[] = [];
  for (const name of names) {
    const write: UnansweredWrite | null = JSON.parse(
      (await AsyncStorage.getItem(name)) ?? "null",
    );
    if (write && write.sentAt > oldest) writes.push(write);
    else await AsyncStorage.removeItem(name);
  }
  return writes.sort((a, b) => b.sentAt.localeCompare(a.sentAt));
}
