import { basesOf, yachtTypes, type Yacht } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Chip, PickerSheet, type Choice } from "@/components/ui";
import { calendarText } from "@/lib/strings/calendar";
import { yachtTypeLabels } from "@/lib/strings/labels";
import type { FleetFilter } from "./use-fleet-filter";

export interface FilterChipsProps {
  yachts: readonly Yacht[];
  filter: FleetFilter;
  onChange: (filter: FleetFilter) => void;
}

/** Type and base, offering only those that the fleet has, and only where there is a choice. */
export function FilterChips({
  yachts,
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  return (
    <>
      <FilterChip
        title={calendarText.type}
        allLabel={calendarText.allTypes}
        value={filter.type}
        label={filter.type && yachtTypeLabels[filter.type]}
        choices={yachtTypes
          .filter((type) => yachts.some((yacht) => yacht.type === type))
          .map((value) => ({ value, label: yachtTypeLabels[value] }))}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <FilterChip
        title={calendarText.base}
        allLabel={calendarText.allBases}
        value={filter.base}
        label={filter.base}
        choices={basesOf(yachts).map((value) => ({ value, label: value }))}
        onChange={(base) => onChange({ ...filter, base })}
      />
    </>
  );
}

function FilterChip<Value extends string>({
  title,
  allLabel,
  value,
  label,
  choices,
  onChange,
}: {
  title: string;
  allLabel: string;
  value: Value | undefined;
  label: string | undefined;
  choices: Choice<Value>[];
  onChange: (value: Value | undefined) => void;
}): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (choices.length < 2 && value === undefined) return null;
  return (
    <>
      <Chip
        dropdown
        label={label ?? title}
        aria-label={`${title}: ${label ?? allLabel}`}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet<Value | undefined>
          title={title}
          choices={[{ value: undefined, label: allLabel }, ...choices]}
          value={value}
          onSelect={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
