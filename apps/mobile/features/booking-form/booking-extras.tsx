import {
  extraFromCatalog,
  type CatalogExtra,
  type Extra,
  type Money,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Chip, ChipRow, ErrorNotice, Text } from "@/components/ui";
import { ExtraList, withChange } from "@/features/charter-settings/extra-list";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import type { StepProps } from "./step-props";

/** An extra that came without a unit is its amount, once per booking. */
function editable(extra: Extra): CatalogExtra & { amount: Money } {
  const { label, amount, unit, unitPrice } = extra;
  return {
    label,
    amount,
    ...(unit && unitPrice !== undefined
      ? { unit, price: unitPrice }
      : { unit: "booking", price: amount }),
    taxRatePct: extra.taxRatePct ?? null,
    payAtBase: extra.payAtBase ?? false,
    preselected: false,
    skipper: false,
  };
}

export function BookingExtras({ form, company }: StepProps): ReactElement {
  const format = useFormat();
  const { field, fieldState } = useController({
    control: form.control,
    name: "extras",
  });
  const extras = field.value;
  const priced = (item: CatalogExtra): Extra =>
    extraFromCatalog(item, form.getValues());
  const offered = company.extras
    .filter((item) => !extras.some(({ label }) => label === item.label))
    .map(priced);
  return (
    <ExtraList
      extras={extras.map(editable)}
      onChange={(index, item) =>
        field.onChange(withChange(extras, index, item && priced(item)))
      }
    >
      <ErrorNotice
        error={
          fieldState.error && (fieldState.error.message ?? text.extraTooLarge)
        }
      />
      {offered.length > 0 && (
        <ChipRow wrap>
          {offered.map((extra, index) => (
            <Chip
              key={index}
              icon="add"
              label={`${extra.label} ${format.price(extra.amount)}`}
              aria-label={text.addPriced(
                extra.label,
                format.price(extra.amount),
              )}
              onPress={() => field.onChange([...extras, extra])}
            />
          ))}
        </ChipRow>
      )}
      {extras.length + offered.length === 0 && (
        <Text variant="caption">{text.noExtras}</Text>
      )}
    </ExtraList>
  );
}
