import type {
  BookingDetail,
  CompanyView,
  YachtStay,
} from "@yacht-charter/protocol";
import { Refusal, type Yacht } from "@yacht-charter/rules";
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, type ScrollView } from "react-native";
import { Button, Screen, toast } from "@/components/ui";
import { useSubmit } from "@/lib/forms";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { common } from "@/lib/strings/common";
import { unbroken } from "@/lib/unbroken";
import { useFormat } from "@/lib/use-format";
import { BlockFields, CharterStep } from "./charter-step";
import { ClashNotice } from "./clash-notice";
import { ClientStep } from "./client-step";
import { FormFooter } from "./form-footer";
import {
  fieldsOfStep,
  fill,
  firstStepWith,
  steps,
  type BookingFormState,
  type CheckedValues,
  type Step,
} from "./form-values";
import { PriceStep } from "./price-step";
import { StepTabs } from "./step-tabs";
import { useCharter, type CharterOptions } from "./use-charter";

export interface BookingFormProps {
  form: BookingFormState;
  company: CompanyView;
  fleet: readonly Yacht[];
  /** The booking as it was read, when editing. */
  booking?: BookingDetail;
  firstStep?: Step;
  isOwn: (stay: YachtStay) => boolean;
  save: (values: CheckedValues) => Promise<void>;
  /** Leads every step. */
  notice?: ReactNode;
  /** True of a failure that has been dealt with, or that `notice` explains. */
  hidesError?: (error: unknown) => boolean;
}

/** The one form that books, blocks and edits. Its screens decide what saving does. */
export function BookingForm({
  form,
  company,
  fleet,
  booking,
  firstStep = "charter",
  isOwn,
  save,
  notice,
  hidesError,
}: BookingFormProps): ReactElement {
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const [chosenStep, setStep] = useState(firstStep);
  const [refusal, setRefusal] = useState<CharterOptions["refusal"]>();
  const charter = useCharter(form, { fleet, isOwn, refusal });
  const isBlock =
    useWatch({ control: form.control, name: "status" }) === "blocked";
  const cancelled = booking?.status === "cancelled";
  const stepped = !isBlock && !cancelled;
  const step = cancelled ? "client" : chosenStep;

  const hasNotice = Boolean(notice);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step, refusal, hasNotice]);

  function goTo(next: Step | undefined): void {
    if (!next || next === step) return;
    Keyboard.dismiss();
    setStep(next);
  }

  async function goOn(): Promise<void> {
    if (await form.trigger(fieldsOfStep[step], { shouldFocus: true }))
      goTo(steps[steps.indexOf(step) + 1]);
  }

  async function attempt(values: CheckedValues): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code !== "booking_clash") {
        goTo(firstStepWith(Object.keys(error.details.fields ?? {})));
        throw error;
      }
      setRefusal({ stay: error.details.booking as YachtStay, at: Date.now() });
      goTo("charter");
      toast(text.notSaved, { failed: true });
    }
  }
  const { submit, busy, error } = useSubmit(form, attempt, (errors) =>
    goTo(firstStepWith(Object.keys(errors))),
  );

  // Back retraces the steps taken since the form opened. An edit has no order.
  const index = steps.indexOf(step);
  const retraces = !booking && stepped && index > steps.indexOf(firstStep);

  // A field that is marked on another step is met on the way there.
  const markedElsewhere =
    error === common.checkFields &&
    stepped &&
    !fieldsOfStep[step].some((name) => name in form.formState.errors);

  const parts = { form, company, charter, booking };
  const titles = booking
    ? { charter: text.editTitle, block: text.editBlockTitle }
    : { charter: text.newTitle, block: text.blockTitle };
  // Past the first step, this is the only reminder of what is being booked.
  const subject =
    step !== "charter" && charter.yacht
      ? `${charter.yacht.name}, ${unbroken(format.range(charter.dates))}`
      : text.steps[step];
  const progress = isBlock
    ? text.blockSubtitle
    : text.stepOf(index + 1, steps.length, subject);
  return (
    <Screen
      title={isBlock ? titles.block : titles.charter}
      subtitle={
        booking
          ? [booking.reference, booking.clientName].filter(Boolean).join(" · ")
          : progress
      }
      back={retraces ? () => goTo(steps[index - 1]) : true}
      actions={
        !booking &&
        (isBlock || step === "charter") && (
          <Button
            compact
            variant="secondary"
            label={isBlock ? text.bookInstead : text.blockTitle}
            onPress={() => {
              form.clearErrors();
              fill(form, { status: isBlock ? "option" : "blocked" });
            }}
          />
        )
      }
      toolbar={stepped && <StepTabs current={step} onSelect={goTo} />}
      scrollRef={scroller}
      updatedAt={charter.updatedAt}
      error={markedElsewhere || hidesError?.(error) ? null : error}
      footer={
        <FormFooter
          {...parts}
          step={stepped ? step : undefined}
          busy={busy}
          onNext={() => void goOn()}
          onSave={submit}
        />
      }
    >
      {notice}
      {stepped && step !== "charter" && (
        <ClashNotice
          charter={charter}
          action={{
            label: text.seeAlternatives,
            onPress: () => goTo("charter"),
          }}
        />
      )}
      {isBlock && <BlockFields {...parts} />}
      {!isBlock && step === "charter" && <CharterStep {...parts} />}
      {!isBlock && step === "client" && <ClientStep {...parts} />}
      {!isBlock && step === "price" && <PriceStep {...parts} />}
    </Screen>
  );
}
