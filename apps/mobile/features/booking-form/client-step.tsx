import countryNames from "countries-list/minimal/countries.en.min.json";
import { useEffect, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  Button,
  Inline,
  Notice,
  Section,
  SelectField,
  TextField,
} from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { ClientSuggestions } from "./client-suggestions";
import { fill } from "./form-values";
import type { StepProps } from "./step-props";

const COUNTRIES = Object.values(countryNames).sort();

// The browser or phone would offer the operator's own details.
const SOMEONE_ELSE = { autoComplete: "off" } as const;

/** An import may have brought a nationality that the list lacks. */
function nationalityChoices(
  current: string,
): { value: string; label: string }[] {
  return [...new Set(["", current, ...COUNTRIES])].map((value) => ({
    value,
    label: value || text.notGiven,
  }));
}

export function ClientStep({ form, booking }: StepProps): ReactElement {
  const { control } = form;
  const cancelled = booking?.status === "cancelled";
  const nationality = useWatch({ control, name: "nationality" });
  return (
    <>
      {cancelled && <Notice message={text.cancelledHint} />}
      <ClientNameField form={form} disabled={cancelled} />
      <TextField
        {...SOMEONE_ELSE}
        control={control}
        name="clientEmail"
        label={text.clientEmail}
        kind="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("clientPhone")}
      />
      <TextField
        {...SOMEONE_ELSE}
        control={control}
        name="clientPhone"
        label={text.clientPhone}
        kind="phone"
      />
      <SelectField
        control={control}
        name="nationality"
        label={text.nationality}
        disabled={cancelled}
        choices={nationalityChoices(nationality)}
      />
      <TextField
        control={control}
        name="notes"
        label={text.notes}
        hint={text.notesHint}
        multiline
      />
      <BillTo form={form} />
    </>
  );
}

/** Suggests returning clients from the first letters until another detail is entered. */
function ClientNameField({
  form,
  disabled,
}: Pick<StepProps, "form"> & { disabled: boolean }): ReactElement {
  const [typed, setTyped] = useState("");
  const [startsEmpty] = useState(form.getValues("clientName") === "");
  useEffect(
    () =>
      form.watch((_, { name }) => {
        if (name !== "clientName") setTyped("");
      }).unsubscribe,
    [form],
  );
  return (
    <>
      <TextField
        {...SOMEONE_ELSE}
        control={form.control}
        name="clientName"
        label={text.clientName}
        kind="name"
        autoFocus={startsEmpty}
        disabled={disabled}
        returnKeyType="next"
        onChangeText={setTyped}
        onSubmitEditing={() => form.setFocus("clientEmail")}
      />
      <ClientSuggestions
        typed={typed}
        onPick={(client) => {
          fill(form, client);
          setTyped("");
        }}
      />
    </>
  );
}

/** Most clients are billed under their own name, so these fields wait until they are needed. */
function BillTo({ form: { control } }: Pick<StepProps, "form">): ReactElement {
  const filled = useWatch({
    control,
    name: ["billToName", "billToAddress", "billToTaxId"],
    compute: (details) => details.some(Boolean),
  });
  const [open, setOpen] = useState(filled);
  if (filled && !open) setOpen(true);
  if (!open)
    return (
      <Inline>
        <Button
          variant="link"
          icon="add"
          label={text.addBillTo}
          onPress={() => setOpen(true)}
        />
      </Inline>
    );
  return (
    <Section title={text.billTo}>
      <TextField
        control={control}
        name="billToName"
        label={text.billToName}
        hint={text.billToNameHint}
        kind="name"
      />
      <TextField
        control={control}
        name="billToAddress"
        label={text.billToAddress}
        multiline
      />
      <TextField
        control={control}
        name="billToTaxId"
        label={text.billToTaxId}
        kind="code"
      />
    </Section>
  );
}
