import AsyncStorage from "@react-native-async-storage/async-storage";

/** Android cannot read back a value of about 2 MB. At 3 bytes a character, a part stays under 1 MB. */
const PART_LENGTH = 300_000;

const partKey = (key: string, index: number): string => `${key}/${index}`;

function split(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    // Half of an emoji would not survive being stored as UTF-8.
    const end =
      start +
      PART_LENGTH -
      (/[\ud800-\udbff]/.test(value.charAt(start + PART_LENGTH - 1)) ? 1 : 0);
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

async function removeParts(key: string, keep: string[] = []): Promise<void> {
  const stale = (await AsyncStorage.getAllKeys()).filter(
    (other) => other.startsWith(`${key}/`) && !keep.includes(other),
  );
  if (stale.length > 0) await AsyncStorage.multiRemove(stale);
}

/** AsyncStorage for one value of any length. */
export const splitStorage = {
  async getItem(key: string): Promise<string | null> {
    let value = "";
    for (let index = 0; ; index++) {
      const part = await AsyncStorage.getItem(partKey(key, index));
      if (!part) return value || null;
      value += part;
    }
  },
  async setItem(key: string, value: string): Promise<void> {
    const entries = split(value).map((part, index): [string, string] => [
      partKey(key, index),
      part,
    ]);
    await AsyncStorage.multiSet(entries);
    await removeParts(
      key,
      entries.map(([name]) => name),
    );
  },
  removeItem: (key: string): Promise<void> => removeParts(key),
};
