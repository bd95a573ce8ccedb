import { routes, type CompanyView } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  QueryFallback,
  SaveButton,
  Screen,
  Section,
  SelectField,
  Split,
  Text,
  TimeField,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { useApiMutation, useCompany } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { timeZoneChoices } from "@/lib/locale-choices";
import { refreshMe } from "@/lib/session";
import { charterSettings as text } from "@/lib/strings/charter-settings";
import { common } from "@/lib/strings/common";
import { ExtraList, withChange } from "./extra-list";

const schema = routes.updateCompany.body
  .pick({ checkInTime: true, checkOutTime: true, timeZone: true, extras: true })
  .required();

export function CharterSettingsScreen(): ReactElement {
  const company = useCompany();
  return company.data ? (
    <CharterSettingsForm company={company.data} />
  ) : (
    <Screen title={text.title}>
      <QueryFallback query={company} />
    </Screen>
  );
}

function CharterSettingsForm({
  company: { checkInTime, checkOutTime, timeZone, extras },
}: {
  company: CompanyView;
}): ReactElement {
  const form = useZodForm(schema, {
    checkInTime,
    checkOutTime,
    timeZone,
    extras,
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { field: list } = useController({ control, name: "extras" });
  const leave = useLeaveGuard(isDirty);
  const update = useApiMutation("updateCompany");

  const { submit, busy, error } = useSubmit(form, async (values) => {
    // Only what was changed here is sent, so that a colleague's other changes stay.
    const changed = Object.entries(values).filter(
      ([name]) => name in dirtyFields,
    );
    await update.mutateAsync({ body: Object.fromEntries(changed) });
    if (dirtyFields.timeZone) void refreshMe();
    toast(text.saved);
    leave();
  });

  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle}
      error={error}
      footer={<SaveButton label={common.save} busy={busy} onPress={submit} />}
    >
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
          choices={timeZoneChoices(timeZone)}
        />
      </Section>
      <ExtraList
        inCatalog
        extras={list.value}
        onChange={(index, extra) =>
          list.onChange(withChange(list.value, index, extra))
        }
      >
        <Text variant="caption">
          {list.value.length === 0 ? text.noExtras : text.extrasHint}
        </Text>
      </ExtraList>
    </Screen>
  );
}
