import type { Handover } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { Chip, ChipRow, PickerSheet } from "@/components/ui";
import { deskText } from "@/lib/strings/desk";

const text = deskText.day;

export interface HandoverFilter {
  port?: string;
  kind?: Handover["kind"];
  owing?: boolean;
}

export function passes(handover: Handover, filter: HandoverFilter): boolean {
  const { port = handover.port, kind = handover.kind, owing } = filter;
  return (
    handover.port === port &&
    handover.kind === kind &&
    (!owing || handover.balanceDue > 0)
  );
}

export interface HandoverChipsProps {
  handovers: readonly Handover[];
  filter: HandoverFilter;
  onChange: (filter: HandoverFilter) => void;
}

/** Staff work one port, with returns in the morning and departures later. A second tap clears a chip. */
export function HandoverChips({
  handovers,
  filter,
  onChange,
}: HandoverChipsProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const ports = [...new Set(handovers.map(({ port }) => port))];
  return (
    <>
      <ChipRow>
        {(ports.length > 1 || filter.port !== undefined) && (
          <Chip
            dropdown
            label={filter.port ?? text.allPorts}
            selected={filter.port !== undefined}
            onPress={() => setPicking(true)}
          />
        )}
        <Chip
          label={text.balance}
          selected={Boolean(filter.owing)}
          onPress={() => onChange({ ...filter, owing: !filter.owing })}
        />
        {(["return", "departure"] as const).map((kind) => (
          <Chip
            key={kind}
            label={text.only[kind]}
            selected={kind === filter.kind}
            onPress={() =>
              onChange({
                ...filter,
                kind: kind === filter.kind ? undefined : kind,
              })
            }
          />
        ))}
      </ChipRow>
      {picking && (
        <PickerSheet
          title={text.port}
          choices={[undefined, ...ports].map((port) => ({
            value: port,
            label: port ?? text.allPorts,
          }))}
          value={filter.port}
          onSelect={(port) => onChange({ ...filter, port })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
