import { useMemo, type ReactElement } from "react";
import {
  PercentField,
  Section,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from "@/components/ui";
import { currencyChoices, timeZoneChoices } from "@/lib/locale-choices";
import { useMembership } from "@/lib/session";
import { companyText as text, settingsText } from "@/lib/strings/settings";
import {
  CompanySettingsForm,
  type CompanyFieldsProps,
} from "./company-settings-form";

export function CompanyScreen(): ReactElement {
  return (
    <CompanySettingsForm title={settingsText.details}>
      {(props) => <CompanyFields {...props} />}
    </CompanySettingsForm>
  );
}

function CompanyFields({
  company: { timeZone, currencyLocked },
  form: { control },
}: CompanyFieldsProps): ReactElement {
  const bankLocked = useMembership().role !== "owner";
  const zones = useMemo(() => timeZoneChoices(timeZone), [timeZone]);
  return (
    <>
      <TextField control={control} name="name" kind="name" label={text.name} />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={text.email}
        hint={text.emailHint}
      />
      <TextField
        control={control}
        name="address"
        multiline
        label={text.address}
      />
      <TextField
        control={control}
        name="taxId"
        kind="code"
        label={text.taxId}
      />
      <Section title={text.bank}>
        <TextField
          control={control}
          name="iban"
          kind="code"
          label={text.iban}
          hint={bankLocked ? text.ownersOnly : text.ibanHint}
          disabled={bankLocked}
        />
        <TextField
          control={control}
          name="bic"
          kind="code"
          label={text.bic}
          disabled={bankLocked}
        />
      </Section>
      <Section title={text.money}>
        <SelectField
          control={control}
          name="currency"
          label={text.currency}
          choices={currencyChoices}
          hint={currencyLocked ? text.currencyLocked : undefined}
          disabled={currencyLocked}
        />
        <PercentField
          control={control}
          name="taxRatePct"
          blank={0}
          label={text.taxRate}
          hint={text.taxHint}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={text.timeZone}
          hint={text.timeZoneHint}
          choices={zones}
        />
      </Section>
      <Section title={text.invoices}>
        <TextField
          control={control}
          name="invoiceFooter"
          multiline
          label={text.footer}
        />
        <SwitchField
          control={control}
          name="proForma"
          label={text.proForma}
          hint={text.proFormaHint}
        />
      </Section>
      <Text variant="caption">{text.frozen}</Text>
    </>
  );
}
