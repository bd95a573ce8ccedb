import { ApiError } from "@yacht-charter/client";
import type { RouteName } from "@yacht-charter/protocol";
import { getRandomBytes } from "expo-crypto";
import { reportError } from "../crash-reports";
import type { Scope } from "../session/hooks";
import { earlierTryOf, moneyEntryOf } from "./repeated-entry";
import { forgetWrite, rememberWrite } from "./unanswered-writes";

/** Browsers offer `randomUUID` only over HTTPS, and an office server may have none. */
const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");

/**
 * A form's idempotency key, which lasts until its write succeeds. The key of an entry of money is also
 * on the device from before it is sent until its outcome is known, so it survives the form and the app.
 */
export class WriteKey {
  private key: string | undefined;
  /** An earlier try with this key may have been saved. */
  private inDoubt = false;

  async send<Reply>(
    scope: Scope,
    route: RouteName,
    request: object,
    call: (key: string) => Promise<Reply>,
  ): Promise<Reply> {
    const entry = moneyEntryOf(scope, route, request);
    if (entry && !this.inDoubt) {
      const earlier = await earlierTryOf(entry);
      this.key = earlier?.key ?? newKey();
      this.inDoubt = earlier !== undefined;
      if (!earlier)
        await rememberWrite({ ...entry, key: this.key }).catch(reportError);
    }
    const key = (this.key ??= newKey());
    const settle = (): unknown => entry && forgetWrite(key).catch(reportError);

    try {
      const reply = await call(key);
      this.key = undefined;
      this.inDoubt = false;
      await settle();
      return reply;
    } catch (error) {
      // A refusal speaks only for this try: most come before the server looks at the key.
      const refused = error instanceof ApiError && error.status < 500;
      if (!refused) this.inDoubt = true;
      else if (!this.inDoubt || error.code === "already_saved") await settle();
      throw error;
    }
  }
}
