import { useState, type ReactElement } from "react";
import { Chip, ChipRow, Column, PickerSheet, Text } from "@/components/ui";
import { deskText } from "@/lib/strings/desk";

const text = deskText.free;
const ONE_TAP_UP_TO = 10;

export interface GuestChipsProps {
  value: number | undefined;
  /** The berths of the largest yacht. */
  max: number;
  onChange: (guests: number | undefined) => void;
}

/** A usual party takes one tap. A second tap on it clears the number. */
export function GuestChips({
  value,
  max,
  onChange,
}: GuestChipsProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const counts = Array.from({ length: max }, (_, index) => index + 1);
  const large = value !== undefined && value > ONE_TAP_UP_TO;
  return (
    <Column gap="xs">
      <Text variant="label">{text.guests}</Text>
      <ChipRow wrap>
        {counts.slice(0, ONE_TAP_UP_TO).map((count) => (
          <Chip
            key={count}
            label={String(count)}
            aria-label={deskText.guests(count)}
            selected={count === value}
            onPress={() => onChange(count === value ? undefined : count)}
          />
        ))}
        {max > ONE_TAP_UP_TO && (
          <Chip
            dropdown
            label={large ? String(value) : text.moreGuests}
            selected={large}
            onPress={() => setPicking(true)}
          />
        )}
      </ChipRow>
      {picking && (
        <PickerSheet
          title={text.guests}
          choices={counts
            .slice(ONE_TAP_UP_TO)
            .map((count) => ({ value: count, label: deskText.guests(count) }))}
          value={value}
          onSelect={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
