import { extraFromCatalog, listPrice } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import { fill } from "./form-values";
import type { StepProps } from "./step-props";
import { useSettledValues } from "./use-settled-values";

/** A typed price is never replaced. The list price is offered beside it. */
export function ListPriceOffer({
  form,
  charter: { yacht, dates, clash },
  onlyAfterMove,
}: StepProps & {
  /** Keeps quiet while the list price is the one that this step opened with. */
  onlyAfterMove?: boolean;
}): ReactElement | null {
  const format = useFormat();
  const { basePrice } = useSettledValues(form);
  const list = yacht && listPrice(yacht, dates);
  const [listAtFirst] = useState(list);
  if (list === undefined || list === basePrice || clash) return null;
  if (onlyAfterMove && list === listAtFirst) return null;
  return (
    <Notice
      message={text.listPrice(format.price(list))}
      action={{
        label: text.useListPrice,
        onPress: () => fill(form, { basePrice: list, priceFixed: false }),
      }}
    />
  );
}

/** Offers the company's skipper extra once a skipper is ticked, and offers to drop it when not. */
export function SkipperOffer({
  form,
  company,
  charter: { dates },
}: StepProps): ReactElement | null {
  const format = useFormat();
  const [skipper, extras, guests] = useWatch({
    control: form.control,
    name: ["skipper", "extras", "guests"],
  });
  const fees = company.extras.filter((extra) => extra.skipper);
  const charged = extras.find(({ label }) =>
    fees.some((fee) => fee.label === label),
  );

  if (charged && !skipper)
    return (
      <Notice
        message={text.skipperStillCharged}
        action={{
          label: text.removeSkipper(charged.label),
          onPress: () =>
            fill(form, { extras: extras.filter((extra) => extra !== charged) }),
        }}
      />
    );
  if (charged || !skipper || !fees[0]) return null;
  const fee = extraFromCatalog(fees[0], { ...dates, guests });
  return (
    <Notice
      message={text.skipperNotCharged}
      action={{
        label: text.addPriced(fee.label, format.price(fee.amount)),
        onPress: () => fill(form, { extras: [...extras, fee] }),
      }}
    />
  );
}
