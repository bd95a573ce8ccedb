import {
  bookingTermsInput,
  field,
  type BookingSummary,
} from "@yacht-charter/protocol";
import {
  findClash,
  listPrice,
  monthOf,
  nightsOf,
  OPTION_HOURS,
  usualGuests,
  type DateRange,
  type Yacht,
} from "@yacht-charter/rules";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  EmptyState,
  QueryFallback,
  SaveButton,
  Screen,
  SelectField,
  StepperField,
  Text,
  TextField,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import {
  bookingLinkSchema,
  linkedDates,
  type BookingLink,
} from "@/features/booking-form/booking-link";
import { ClashNotice } from "@/features/booking-form/clash-notice";
import { FooterTotal } from "@/features/booking-form/footer-total";
import { StayPicker } from "@/features/booking-form/stay-picker";
import { useYachtStays } from "@/features/booking-form/use-yacht-stays";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { useApiMutation, useApiQuery, useYachts } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";

const text = agentHomeText.request;

const requestInput = bookingTermsInput
  .pick({
    yachtId: true,
    startDate: true,
    endDate: true,
    guests: true,
    clientEmail: true,
    clientPhone: true,
  })
  .extend({ clientName: field.requiredLine });

/** An agent asks for an option on behalf of a client. */
export function RequestScreen(): ReactElement {
  const link = bookingLinkSchema.parse(useLocalSearchParams());
  const yachts = useYachts();
  const original = useApiQuery(
    "getBooking",
    { params: { id: link.copyOf ?? "" } },
    { enabled: Boolean(link.copyOf) },
  ).data;
  const fleet = yachts.data ?? [];
  const yacht = fleet.find(({ id }) => id === link.yachtId) ?? fleet[0];
  if (yacht)
    return <RequestForm {...{ fleet, link, original }} firstYacht={yacht} />;
  return (
    <Screen title={text.title}>
      {yachts.data ? (
        <EmptyState
          title={text.noYachts}
          message={agentHomeText.fleets.noYachts}
        />
      ) : (
        <QueryFallback query={yachts} />
      )}
    </Screen>
  );
}

function RequestForm({
  fleet,
  firstYacht,
  link,
  original,
}: {
  fleet: Yacht[];
  firstYacht: Yacht;
  link: BookingLink;
  /** The booking that is being requested again. */
  original?: BookingSummary;
}): ReactElement {
  const today = useToday();
  const { money } = useFormat();
  const operator = useMembership().name;
  const form = useZodForm(requestInput, {
    yachtId: firstYacht.id,
    ...linkedDates(link, firstYacht, today),
    guests: Math.min(link.guests ?? usualGuests(firstYacht), firstYacht.berths),
    clientName: original?.clientName ?? "",
    clientEmail: original?.clientEmail ?? "",
    clientPhone: original?.clientPhone ?? "",
  });
  const { control, formState } = form;
  const [yachtId, startDate, endDate] = useWatch({
    control,
    name: ["yachtId", "startDate", "endDate"],
  });
  const dates = { startDate, endDate };
  const yacht = fleet.find(({ id }) => id === yachtId);
  const { stays, state } = useYachtStays(yacht?.id, monthOf(startDate));
  const leave = useLeaveGuard(formState.isDirty);
  const request = useApiMutation("createBooking");
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const { id } = await request.mutateAsync({ body });
    leave(() => router.replace(`/bookings/${id}`));
    toast(text.sent);
  });
  // The request itself takes these dates, a moment before the screen leaves.
  const clash =
    busy || request.isSuccess
      ? undefined
      : findClash(stays, { yachtId, ...dates });

  function setDates(chosen: DateRange): void {
    for (const end of ["startDate", "endDate"] as const)
      form.setValue(end, chosen[end], {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  return (
    <Screen
      title={text.title}
      subtitle={operator}
      error={error}
      footer={
        <>
          {yacht && (
            <FooterTotal
              label={text.listPrice(nightsOf(dates))}
              figure={money(listPrice(yacht, dates))}
            />
          )}
          <SaveButton label={text.send} busy={busy} onPress={submit} />
        </>
      }
    >
      <SelectField
        control={control}
        name="yachtId"
        label={text.yacht}
        choices={fleet.map((choice) => ({
          value: choice.id,
          label: choice.name,
          detail: describeYacht(choice),
        }))}
      />
      <StayPicker
        yacht={yacht}
        value={dates}
        onChange={setDates}
        min={today}
        errors={{
          startDate: formState.errors.startDate?.message,
          endDate: formState.errors.endDate?.message,
        }}
      />
      <ClashNotice charter={{ yacht, clash, state }} />
      <TextField
        control={control}
        name="clientName"
        kind="name"
        label={text.clientName}
      />
      <StepperField
        control={control}
        name="guests"
        label={text.guests}
        min={1}
        max={yacht?.berths}
        suffix={yacht && text.of(yacht.berths)}
      />
      <TextField
        control={control}
        name="clientEmail"
        kind="email"
        label={text.clientEmail}
      />
      <TextField
        control={control}
        name="clientPhone"
        kind="phone"
        label={text.clientPhone}
      />
      <Text variant="caption">{text.hint(operator, OPTION_HOURS)}</Text>
    </Screen>
  );
}
