import type { BookingDetail } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useRef, type ReactElement } from "react";
import { QueryFallback, Screen } from "@/components/ui";
import { useMembership } from "@/lib/session";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { BookingForm } from "./booking-form";
import { bookingLinkSchema } from "./booking-link";
import { LeaveGuard, type Leave } from "./leave-guard";
import { StaleNotice } from "./stale-notice";
import { useBookingEdit } from "./use-booking-edit";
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
  const { step } = bookingLinkSchema.parse(useLocalSearchParams());
  const leave = useRef<Leave>(null);
  const { form, read, stale, startFromLatest, save } = useBookingEdit(
    latest,
    () => leave.current?.(),
  );
  const isDealtWith = (error: unknown): boolean =>
    error instanceof Refusal &&
    error.code === "stale_version" &&
    read.version >= Number(error.details.version);
  return (
    <>
      <LeaveGuard form={form} ref={leave} />
      <BookingForm
        form={form}
        company={company}
        fleet={yachts.filter(({ id, active }) => active || id === read.yachtId)}
        booking={read}
        firstStep={step}
        isOwn={(stay) => stay.id === read.id}
        save={save}
        hidesError={isDealtWith}
        notice={
          stale && (
            <StaleNotice
              read={read}
              latest={latest}
              onChoose={startFromLatest}
            />
          )
        }
      />
    </>
  );
}
