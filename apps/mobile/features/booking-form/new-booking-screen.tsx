import { OfflineError } from "@yacht-charter/client";
import type { BookingSummary, YachtStay } from "@yacht-charter/protocol";
import { Refusal } from "@yacht-charter/rules";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useRef, type ReactElement } from "react";
import {
  EmptyState,
  Notice,
  QueryFallback,
  Screen,
  toast,
} from "@/components/ui";
import { useApiMutation } from "@/lib/api";
import { useMembership } from "@/lib/session";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useToday } from "@/lib/use-today";
import { BookingForm } from "./booking-form";
import { bookingLinkSchema, type BookingLink } from "./booking-link";
import type { CheckedValues } from "./form-values";
import { LeaveGuard, type Leave } from "./leave-guard";
import { startingValues } from "./starting-values";
import { useBookingForm } from "./use-booking-form";
import { useCompanyDefaults } from "./use-company-defaults";
import { useFormSources, type FormSources } from "./use-form-sources";

export function NewBookingScreen(): ReactElement {
  const link = bookingLinkSchema.parse(useLocalSearchParams());
  const sources = useFormSources(link.copyOf);
  if (useMembership().role === "agent") return <Redirect href="/request" />;
  if (sources.data?.yachts.some((yacht) => yacht.active))
    return <NewBookingForm link={link} {...sources.data} />;
  return (
    <Screen title={text.newTitle}>
      {sources.data ? (
        <EmptyState
          icon="boat-outline"
          title={text.noYachts.title}
          message={text.noYachts.message}
          action={{
            label: text.noYachts.action,
            onPress: () => router.replace("/yachts/new"),
          }}
        />
      ) : (
        <QueryFallback query={sources} />
      )}
    </Screen>
  );
}

const isAlreadySaved = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.code === "already_saved";

function NewBookingForm({
  link,
  company,
  yachts,
  booking: original,
}: FormSources & { link: BookingLink }): ReactElement {
  const today = useToday();
  const fleet = yachts.filter((yacht) => yacht.active);
  const starting = startingValues(link, { company, fleet, today, original });
  const form = useBookingForm(starting);
  useCompanyDefaults(form, company, starting);
  const leave = useRef<Leave>(null);
  const create = useApiMutation("createBooking");
  const open = ({ id }: Pick<BookingSummary, "id">): void =>
    leave.current?.(() => router.replace(`/bookings/${id}`));

  async function save(body: CheckedValues): Promise<void> {
    const saved = await create.mutateAsync({ body });
    toast(text.saved[body.status]);
    if (body.status === "blocked") leave.current?.();
    else open(saved);
  }

  // A live update can bring the new booking before its reply does, or instead of it.
  const mayBeSaved = !create.error || create.error instanceof OfflineError;
  const sent = mayBeSaved ? create.variables?.body : undefined;
  const isOwn = (stay: YachtStay): boolean =>
    stay.yachtId === sent?.yachtId &&
    stay.startDate === sent.startDate &&
    stay.endDate === sent.endDate &&
    stay.clientName === (sent.clientName ?? "");

  const { error } = create;
  return (
    <>
      <LeaveGuard form={form} ref={leave} />
      <BookingForm
        form={form}
        company={company}
        fleet={fleet}
        firstStep={starting.yachtId ? link.step : undefined}
        isOwn={isOwn}
        save={save}
        hidesError={isAlreadySaved}
        notice={
          isAlreadySaved(error) && (
            <Notice
              tone="danger"
              message={error.message}
              action={{
                label: text.openSaved,
                onPress: () => open(error.details.saved as BookingSummary),
              }}
            />
          )
        }
      />
    </>
  );
}
