import { nightsOf } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Button, SaveButton } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { common } from "@/lib/strings/common";
import { useFormat } from "@/lib/use-format";
import { FooterTotal } from "./footer-total";
import { totalOf, type Step } from "./form-values";
import type { StepProps } from "./step-props";

interface FormFooterProps extends StepProps {
  /** Nothing where the form has no steps. */
  step: Step | undefined;
  busy: boolean;
  onNext: () => void;
  onSave: () => void;
}

export function FormFooter({
  form,
  charter,
  booking,
  step,
  busy,
  onNext,
  onSave,
}: FormFooterProps): ReactElement {
  const { control } = form;
  const status = useWatch({ control, name: "status" });
  const hasClient = useWatch({
    control,
    name: "clientName",
    compute: (name) => name.trim() !== "",
  });
  const save = { label: common.save, busy, onPress: onSave };
  if (!step) return <SaveButton {...save} />;

  const canHold = step === "client" && status === "option";
  return (
    <>
      <LiveTotal form={form} nights={nightsOf(charter.dates)} />
      {!booking && canHold && (
        <SaveButton
          {...save}
          grow={false}
          variant="secondary"
          label={text.holdOption}
          disabled={!charter.yacht || !hasClient}
        />
      )}
      {step !== "price" && (
        <Button
          grow={!booking && !canHold}
          variant={booking ? "secondary" : "primary"}
          label={text.next}
          disabled={
            step === "charter" && (Boolean(charter.clash) || charter.overfull)
          }
          onPress={onNext}
        />
      )}
      {(booking || step === "price") && <SaveButton {...save} />}
    </>
  );
}

/** Watches the price on its own, so that a keystroke draws little else. */
function LiveTotal({
  form,
  nights,
}: Pick<StepProps, "form"> & { nights: number }): ReactElement {
  const format = useFormat();
  const [yachtId, basePrice, discountPct, extras] = useWatch({
    control: form.control,
    name: ["yachtId", "basePrice", "discountPct", "extras"],
  });
  const total = totalOf({ yachtId, basePrice, discountPct, extras });
  return (
    <FooterTotal
      label={text.totalFor(nights)}
      figure={total === undefined ? text.unknownTotal : format.money(total)}
      color={total !== undefined && total < 0 ? "danger" : "text"}
    />
  );
}
