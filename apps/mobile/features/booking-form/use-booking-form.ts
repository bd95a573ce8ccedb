import { repricedExtras } from "@yacht-charter/rules";
import { useEffect } from "react";
import { useZodForm } from "@/lib/forms";
import {
  bookingFormSchema,
  fill,
  type BookingFormState,
  type BookingValues,
} from "./form-values";

export function useBookingForm(starting: BookingValues): BookingFormState {
  const form = useZodForm(bookingFormSchema, starting);
  useEffect(
    () =>
      form.watch((_, { name, type }) => {
        if (!name) return;
        // Next marks fields before any submit, and until then the form would not check them again.
        if (form.getFieldState(name).invalid) void form.trigger(name);
        if (name === "guests" && type === "change")
          fill(form, {
            guestsFixed: true,
            extras: repricedExtras(form.getValues()),
          });
      }).unsubscribe,
    [form],
  );
  return form;
}
