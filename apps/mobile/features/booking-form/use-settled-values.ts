import { startTransition, useEffect, useState } from "react";
import type { BookingFormState, BookingValues } from "./form-values";

const PAUSE_MS = 200;
const TYPED_FIGURES: readonly (string | undefined)[] = [
  "basePrice",
  "priceFixed",
  "discountPct",
  "securityDeposit",
  "taxRatePct",
  "commissionPct",
] satisfies (keyof BookingValues)[];

/**
 * The form's values, for what is worked out from them. They follow a tap at once, and typing
 * when it pauses, so that a keystroke draws only its own field and the total.
 */
export function useSettledValues(form: BookingFormState): BookingValues {
  const [values, setValues] = useState(() => form.getValues());
  useEffect(() => {
    let pause: ReturnType<typeof setTimeout> | undefined;
    const follow = (): void => setValues(form.getValues());
    const { unsubscribe } = form.watch((_, { name }) => {
      clearTimeout(pause);
      if (TYPED_FIGURES.includes(name))
        pause = setTimeout(() => startTransition(follow), PAUSE_MS);
      else follow();
    });
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, [form]);
  return values;
}
