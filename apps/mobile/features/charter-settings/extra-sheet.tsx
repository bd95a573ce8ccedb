import { catalogExtraInput } from "@yacht-charter/protocol";
import type { CatalogExtra } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  AmountField,
  Button,
  ChipsField,
  PercentField,
  Sheet,
  SwitchField,
  TextField,
} from "@/components/ui";
import { useSubmit, useZodForm } from "@/lib/forms";
import { extraText as text } from "@/lib/strings/charter-settings";
import { common } from "@/lib/strings/common";
import { choicesOf, extraUnitLabels } from "@/lib/strings/labels";

const BLANK = {
  label: "",
  unit: "booking",
  taxRatePct: null,
  preselected: false,
  payAtBase: false,
  skipper: false,
} as const;

const BOOKING_SWITCHES = ["payAtBase"] as const;
const CATALOG_SWITCHES = ["payAtBase", "preselected", "skipper"] as const;

export interface ExtraSheetProps {
  /** Nothing for a new one. */
  extra: CatalogExtra | undefined;
  /** It is on the company's list, not on one booking. */
  inCatalog?: boolean;
  /** Nothing removes it. */
  onDone: (extra: CatalogExtra | undefined) => void;
  onClose: () => void;
}

/** Edits one extra for the form underneath, which does the saving. */
export function ExtraSheet({
  extra,
  inCatalog,
  onDone,
  onClose,
}: ExtraSheetProps): ReactElement {
  const form = useZodForm(catalogExtraInput, extra ?? BLANK);
  const { control } = form;

  function finish(result: CatalogExtra | undefined): void {
    onDone(result);
    onClose();
  }
  const { submit, error } = useSubmit(form, async (values) => finish(values));

  return (
    <Sheet
      title={extra ? text.edit : text.add}
      onClose={onClose}
      dirty={form.formState.isDirty}
      error={error}
      footer={
        <>
          {extra && (
            <Button
              variant="danger"
              label={text.remove}
              onPress={() => finish(undefined)}
            />
          )}
          <Button grow label={common.done} onPress={submit} />
        </>
      }
    >
      <TextField control={control} name="label" label={text.label} />
      <AmountField
        control={control}
        name="price"
        label={text.price}
        hint={text.priceHint}
        negative
      />
      <ChipsField
        control={control}
        name="unit"
        label={text.unit}
        choices={choicesOf(extraUnitLabels)}
      />
      <PercentField
        control={control}
        name="taxRatePct"
        label={text.taxRate}
        hint={text.taxRateHint}
      />
      {(inCatalog ? CATALOG_SWITCHES : BOOKING_SWITCHES).map((name) => (
        <SwitchField
          key={name}
          control={control}
          name={name}
          label={text[name]}
          hint={text[`${name}Hint`]}
        />
      ))}
    </Sheet>
  );
}
