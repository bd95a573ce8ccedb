import { routes, type CompanyView } from "@yacht-charter/protocol";
import {
  takeInvoiceNumber,
  yearOf,
  type PlainDate,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  Card,
  confirm,
  Split,
  SwitchField,
  Text,
  TextField,
  WholeNumberField,
} from "@/components/ui";
import { numberingText as text, settingsText } from "@/lib/strings/settings";
import { useToday } from "@/lib/use-today";
import {
  CompanySettingsForm,
  type CompanyChanges,
  type CompanyFieldsProps,
} from "./company-settings-form";

const seriesSchema = routes.updateCompany.body.pick({
  invoicePrefix: true,
  nextInvoiceSeq: true,
  restartNumbersYearly: true,
});

/** The next number, and the one after it if that falls in the following year. */
function preview(
  company: CompanyView,
  changes: CompanyChanges,
  today: PlainDate,
): { next: string; nextYear: string } {
  const changed = { ...company, ...changes };
  const { number, counters } = takeInvoiceNumber(changed, changed, today);
  const newYear = `${yearOf(today) + 1}-01-01`;
  return {
    next: number,
    nextYear: takeInvoiceNumber(changed, counters, newYear).number,
  };
}

export function NumberingScreen(): ReactElement {
  const today = useToday();
  return (
    <CompanySettingsForm
      title={settingsText.numbering}
      beforeSave={async (changes, company) =>
        (changes.nextInvoiceSeq ?? 0) <= company.nextInvoiceSeq ||
        confirm({
          title: text.askRaise(preview(company, changes, today).next),
          message: text.raiseHint,
          confirmLabel: text.raise,
        })
      }
    >
      {(props) => <NumberingFields {...props} />}
    </CompanySettingsForm>
  );
}

function NumberingFields({
  company,
  form: { control },
}: CompanyFieldsProps): ReactElement {
  const today = useToday();
  const typed = seriesSchema.safeParse(useWatch({ control })).data;
  const numbers = typed && preview(company, typed, today);
  return (
    <>
      <Card hero gap="xs">
        <Text variant="label" color="onHero">
          {text.next}
        </Text>
        <Text aria-live="polite" variant="title" color="onHero" tabular>
          {numbers?.next ?? "—"}
        </Text>
        <Text variant="small" color="onHero">
          {numbers
            ? text.nextYear(yearOf(today) + 1, numbers.nextYear)
            : text.unclear}
        </Text>
      </Card>
      <Split>
        <TextField
          control={control}
          name="invoicePrefix"
          kind="code"
          label={text.prefix}
        />
        <WholeNumberField
          control={control}
          name="nextInvoiceSeq"
          label={text.sequence}
          hint={text.sequenceHint}
        />
      </Split>
      <SwitchField
        control={control}
        name="restartNumbersYearly"
        label={text.restart}
        hint={text.restartHint}
      />
      <Text variant="caption">{text.about}</Text>
    </>
  );
}
