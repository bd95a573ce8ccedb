import type { BookingDetail } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { QueryFallback, Screen, toast, useLeaveGuard } from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { BookingForm } from "./booking-form";
import { changedTerms, keptChanges } from "./edit-changes";
import { fill, valuesOf, type CheckedValues } from "./form-values";
import { StaleNotice } from "./stale-notice";
import { useBookingForm } from "./use-booking-form";
import { useFormSources, type FormSources } from "./use-form-sources";

export function EditBookingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sources = useFormSources(id);
  if (useMembership().role === "agent")
    return <Redirect href={`/bookings/${id}`} />;
  return sources.data?.booking ? (
    <EditBookingForm {...sources.data} booking={sources.data.booking} />
  ) : (
    <Screen title={text.editTitle}>
      <QueryFallback query={sources} />
    </Screen>
  );
}

function EditBookingForm({
  company,
  yachts,
  booking: latest,
}: FormSources & { booking: BookingDetail }): ReactElement {
  // The form and its version rest on the booking as it was read, whatever comes in later.
  const [read, setRead] = useState(latest);
  const [starting] = useState(() => valuesOf(latest));
  const form = useBookingForm(starting);
  const leave = useLeaveGuard(form.formState.isDirty);
  const edit = useApiMutation("editBooking");
  const confirm = useApiMutation("confirmBooking");
  const params = { id: read.id };

  async function save(values: CheckedValues): Promise<void> {
    const confirming =
      read.status === "option" && values.status === "confirmed";
    const body = { ...changedTerms(read, values), version: read.version };
    setRead(await edit.mutateAsync({ params, body }));
    if (confirming) await confirm.mutateAsync({ params });
    toast(confirming ? text.saved.confirmed : text.saved.edited);
    leave();
  }

  function startFromLatest(keepMine: boolean): void {
    const mine = keptChanges(read, latest, form.getValues());
    form.reset(valuesOf(latest));
    if (keepMine) fill(form, mine);
    setRead(latest);
  }

  const saving = form.formState.isSubmitting || confirm.isSuccess;
  const stale = latest.version > read.version && !saving;
  const isDealtWith = (error: unknown): boolean =>
    error instanceof Refusal &&
    error.code === "stale_version" &&
    read.version >= Number(error.details.version);
  return (
    <BookingForm
      form={form}
      company={company}
      fleet={yachts.filter(({ id, active }) => active || id === read.yachtId)}
      booking={read}
      isOwn={(stay) => stay.id === read.id}
      save={save}
      hidesError={isDealtWith}
      notice={
        stale && (
          <StaleNotice read={read} latest={latest} onChoose={startFromLatest} />
        )
      }
    />
  );
}
