import type { BookingDetail, RouteRequest } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { toast } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { changedTerms, holds, keptChanges } from "./edit-changes";
import {
  bookingFormSchema,
  fill,
  valuesOf,
  type BookingFormState,
  type CheckedValues,
} from "./form-values";
import { useBookingForm } from "./use-booking-form";

type Edit = RouteRequest<"editBooking">;

export interface BookingEdit {
  form: BookingFormState;
  /** The form and its version rest on this, whatever comes in later. */
  read: BookingDetail;
  /** Someone else has changed the booking since, and the user must choose how to go on. */
  stale: boolean;
  startFromLatest: (keepMine: boolean) => void;
  save: (values: CheckedValues) => Promise<void>;
}

/** Edits a booking that goes on changing: through colleagues, and through saves whose reply was lost. */
export function useBookingEdit(
  latest: BookingDetail,
  onSaved: () => void,
): BookingEdit {
  const [read, setRead] = useState(latest);
  const [unanswered, setUnanswered] = useState<Edit>();
  const [saved, setSaved] = useState(false);
  const form = useBookingForm(valuesOf(read));
  const edit = useApiMutation("editBooking");
  const confirm = useApiMutation("confirmBooking");
  const params = { id: read.id };

  const arrived =
    unanswered !== undefined &&
    latest.version === unanswered.body.version + 1 &&
    holds(latest, unanswered.body);
  const { isSubmitting, isSubmitted } = form.formState;
  const overtaken = latest.version > read.version && !isSubmitting && !saved;

  async function send(request: Edit): Promise<BookingDetail> {
    try {
      const edited = await edit.mutateAsync(request);
      setUnanswered(undefined);
      setRead(edited);
      return edited;
    } catch (error) {
      if (!(error instanceof Refusal)) setUnanswered(request);
      throw error;
    }
  }

  const confirms = ({ status }: Pick<CheckedValues, "status">): boolean =>
    read.status === "option" && status === "confirmed";

  function finish(values: CheckedValues): void {
    setSaved(true);
    toast(confirms(values) ? text.saved.confirmed : text.saved.edited);
    onSaved();
  }

  async function save(values: CheckedValues): Promise<void> {
    // Asking again only fetches the lost reply. What was typed since goes on top of it.
    const base = arrived ? await send(unanswered) : read;
    const body = { ...changedTerms(base, values), version: base.version };
    await send({ params, body });
    if (confirms(values)) await confirm.mutateAsync({ params });
    finish(values);
  }

  function startFromLatest(keepMine: boolean): void {
    const mine = keptChanges(read, latest, form.getValues());
    form.reset(valuesOf(latest));
    if (keepMine) fill(form, mine);
    setRead(latest);
  }

  // There is nothing to choose if the booking now is what Save asked for, or if nothing was typed.
  const catchUp = useEffectEvent(() => {
    const values = bookingFormSchema.safeParse(form.getValues()).data;
    if (!values) return;
    if (isSubmitted && holds(latest, values)) finish(values);
    else if (holds(read, values)) startFromLatest(false);
  });
  useLayoutEffect(() => {
    if (overtaken) catchUp();
  }, [overtaken, latest]);

  return { form, read, stale: overtaken && !arrived, startFromLatest, save };
}
