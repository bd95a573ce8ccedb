import { bookingTermsInput, field } from "@yacht-charter/protocol";
import {
  describeClash,
  findClash,
  monthOf,
  nextChangeover,
  usualGuests,
  weeksFrom,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type * as z from "zod";
import {
  EmptyState,
  Notice,
  QueryFallback,
  SaveButton,
  Screen,
  SelectField,
  StepperField,
  TextField,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { StayPicker } from "@/features/booking-form/stay-picker";
import { useYachtStays } from "@/features/booking-form/use-yacht-stays";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { useApiMutation, useYachts } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { useMembership } from "@/lib/session";
import { agentHomeText } from "@/lib/strings/agent-home";
import { useToday } from "@/lib/use-today";
import { RequestPrice } from "./request-price";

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

type Params = Partial<
  Record<"yachtId" | "startDate" | "endDate" | "guests", string>
>;

/** A link's values are taken only where they make sense. */
function startingValues(
  params: Params,
  yacht: Yacht,
  today: PlainDate,
): z.input<typeof requestInput> {
  const startDate =
    field.date.safeParse(params.startDate).data ??
    nextChangeover(today, yacht.changeoverDay);
  const endDate = field.date.safeParse(params.endDate).data;
  return {
    yachtId: yacht.id,
    ...(endDate && endDate > startDate
      ? { startDate, endDate }
      : weeksFrom(startDate)),
    guests:
      field.queryNumber(1, yacht.berths).safeParse(params.guests).data ??
      usualGuests(yacht),
    clientName: "",
    clientEmail: "",
    clientPhone: "",
  };
}

/** An agent asks for an option on behalf of a client. */
export function RequestScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  const yachts = useYachts();
  const fleet = yachts.data ?? [];
  const yacht = fleet.find(({ id }) => id === params.yachtId) ?? fleet[0];
  if (yacht) return <RequestForm {...{ fleet, params }} firstYacht={yacht} />;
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
  params,
}: {
  fleet: Yacht[];
  firstYacht: Yacht;
  params: Params;
}): ReactElement {
  const today = useToday();
  const form = useZodForm(
    requestInput,
    startingValues(params, firstYacht, today),
  );
  const { control, formState } = form;
  const [yachtId, startDate, endDate] = useWatch({
    control,
    name: ["yachtId", "startDate", "endDate"],
  });
  const dates = { startDate, endDate };
  const yacht = fleet.find(({ id }) => id === yachtId);
  const { stays } = useYachtStays(yacht?.id, monthOf(startDate));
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
      subtitle={useMembership().name}
      error={error}
      footer={<SaveButton label={text.send} busy={busy} onPress={submit} />}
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
      {yacht && clash && (
        <Notice
          tone="danger"
          title={text.taken(yacht.name)}
          message={describeClash(clash)}
        />
      )}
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
      {yacht && <RequestPrice yacht={yacht} dates={dates} />}
    </Screen>
  );
}
