import type { CatalogExtra } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Section, SelectField, Split, Text, TimeField } from "@/components/ui";
import {
  CompanySettingsForm,
  type CompanyFieldsProps,
} from "@/features/settings/company-settings-form";
import { timeZoneChoices } from "@/lib/locale-choices";
import { charterSettings as text } from "@/lib/strings/charter-settings";
import { ExtraList, withChange } from "./extra-list";

export function CharterSettingsScreen(): ReactElement {
  return (
    <CompanySettingsForm title={text.title}>
      {(props) => <CharterFields {...props} />}
    </CompanySettingsForm>
  );
}

function CharterFields({
  company,
  form: { control },
}: CompanyFieldsProps): ReactElement {
  const { field } = useController({ control, name: "extras" });
  const extras: CatalogExtra[] = field.value ?? [];
  return (
    <>
      <ExtraList
        inCatalog
        extras={extras}
        onChange={(index, extra) =>
          field.onChange(withChange(extras, index, extra))
        }
      >
        <Text variant="caption">
          {extras.length === 0 ? text.noExtras : text.extrasHint}
        </Text>
      </ExtraList>
      <Section title={text.times}>
        <Split>
          <TimeField
            control={control}
            name="checkInTime"
            label={text.checkIn}
          />
          <TimeField
            control={control}
            name="checkOutTime"
            label={text.checkOut}
          />
        </Split>
        <SelectField
          control={control}
          name="timeZone"
          label={text.timeZone}
          hint={text.timeZoneHint}
          choices={timeZoneChoices(company.timeZone)}
        />
      </Section>
    </>
  );
}
