import { repricedExtras, type Company } from "@yacht-charter/rules";
import { useEffect, useEffectEvent } from "react";
import { fill, type BookingFormState, type BookingValues } from "./form-values";

const FROM_COMPANY = [
  "checkInTime",
  "checkOutTime",
  "taxRatePct",
  "extras",
] as const;

/**
 * A new booking opens at once on the device's copy of the company's settings.
 * If newer ones then arrive, the fields that nobody has changed follow them.
 */
export function useCompanyDefaults(
  form: BookingFormState,
  company: Company,
  starting: BookingValues,
): void {
  const follow = useEffectEvent(() => {
    const { extras } = starting;
    const defaults = {
      ...starting,
      extras: repricedExtras({ ...form.getValues(), extras }),
    };
    for (const name of FROM_COMPANY)
      if (!form.getFieldState(name).isDirty)
        fill(form, { [name]: defaults[name] });
  });
  useEffect(() => follow(), [company]);
}
