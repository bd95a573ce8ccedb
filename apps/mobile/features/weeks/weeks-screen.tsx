import type { PlainDate, Yacht } from "@yacht-charter/rules";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import {
  Button,
  IconButton,
  Notice,
  PickerSheet,
  Screen,
} from "@/components/ui";
import { describeYacht } from "@/features/yachts/describe-yacht";
import { WithYacht } from "@/features/yachts/with-yacht";
import { useMembership } from "@/lib/session";
import { yachtTypeLabels } from "@/lib/strings/labels";
import { weeksText } from "@/lib/strings/weeks";
import { useDateParam } from "@/lib/use-date-param";
import { WeekBrowser } from "./week-browser";

export function WeeksScreen(): ReactElement {
  const from = useDateParam("from");
  return (
    <WithYacht title={weeksText.title}>
      {(yacht, fleet) => (
        <YachtWeeks key={from} yacht={yacht} fleet={fleet} opensOn={from} />
      )}
    </WithYacht>
  );
}

function YachtWeeks({
  yacht,
  fleet,
  opensOn,
}: {
  yacht: Yacht;
  fleet: Yacht[];
  opensOn: PlainDate | undefined;
}): ReactElement {
  const operator = useMembership().role !== "agent";
  const [switching, setSwitching] = useState(false);
  const [savedAt, setSavedAt] = useState<number>();
  return (
    <Screen
      title={yacht.name}
      subtitle={`${yachtTypeLabels[yacht.type]} · ${yacht.base}`}
      onTitlePress={fleet.length > 1 ? () => setSwitching(true) : undefined}
      updatedAt={savedAt}
      actions={
        operator && (
          <>
            <Button
              compact
              variant="secondary"
              label={weeksText.prices}
              onPress={() => router.push(`/yachts/${yacht.id}/prices`)}
            />
            <IconButton
              icon="create-outline"
              label={weeksText.edit}
              onPress={() => router.push(`/yachts/${yacht.id}/edit`)}
            />
          </>
        )
      }
    >
      {!yacht.active && <Notice message={weeksText.inactive} />}
      <WeekBrowser
        yacht={yacht}
        opensOn={opensOn}
        withSales={operator}
        onSavedCopy={setSavedAt}
      />
      {switching && (
        <PickerSheet
          title={weeksText.switchYacht}
          choices={fleet.map((other) => ({
            value: other.id,
            label: other.name,
            detail: describeYacht(other),
          }))}
          value={yacht.id}
          onSelect={(id) => router.setParams({ id })}
          onClose={() => setSwitching(false)}
        />
      )}
    </Screen>
  );
}
