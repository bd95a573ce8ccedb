import type { ReactElement } from "react";
import {
  AmountField,
  Card,
  PercentField,
  Section,
  Split,
} from "@/components/ui";
import { PriceLines } from "@/features/booking-detail/price-lines";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { AgentFields } from "./agent-fields";
import { BookingExtras } from "./booking-extras";
import { fill, totalOf } from "./form-values";
import { ListPriceOffer } from "./price-offers";
import { StatusFields } from "./status-fields";
import type { StepProps } from "./step-props";
import { useSettledValues } from "./use-settled-values";

export function PriceStep(props: StepProps): ReactElement {
  const { form } = props;
  const { control } = form;
  return (
    <>
      <StatusFields {...props} />
      <Section title={text.price}>
        <Split>
          <AmountField
            control={control}
            name="basePrice"
            label={text.basePrice}
            onTyped={() => fill(form, { priceFixed: true })}
          />
          <PercentField
            control={control}
            name="discountPct"
            label={text.discount}
            blank={0}
          />
        </Split>
        <ListPriceOffer {...props} />
      </Section>
      <BookingExtras {...props} />
      <Section title={text.terms}>
        <AmountField
          control={control}
          name="securityDeposit"
          label={text.securityDeposit}
          hint={text.securityDepositHint}
          blank={0}
        />
        <PercentField
          control={control}
          name="taxRatePct"
          label={text.taxRate}
          hint={text.taxRateHint}
        />
        <AgentFields {...props} />
      </Section>
      <Summary {...props} />
    </>
  );
}

function Summary({ form }: StepProps): ReactElement | null {
  const values = useSettledValues(form);
  if (totalOf(values) === undefined) return null;
  return (
    <Section title={text.summary}>
      <Card>
        <PriceLines terms={values} />
      </Card>
    </Section>
  );
}
