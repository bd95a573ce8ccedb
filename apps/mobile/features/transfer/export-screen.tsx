import type { ExportQuery } from "@yacht-charter/protocol";
import { formatDate } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Chip,
  ChipRow,
  DateSheet,
  Icon,
  PressField,
  Row,
  RowGroup,
  Screen,
  Section,
  Split,
  SwitchBox,
  Text,
} from "@/components/ui";
import { useOnline } from "@/lib/api";
import { exportText } from "@/lib/strings/transfer";
import { useToday } from "@/lib/use-today";
import { deviceSeparator } from "./device-separator";
import { usualPeriods, type Period } from "./periods";
import { useDownload, type ExportRoute } from "./use-download";

const ROUTES = ["exportBookings", "exportInvoices", "exportPayments"] as const;
const ENDS = ["from", "to"] as const;

export function ExportScreen(): ReactElement {
  const presets = usualPeriods(useToday());
  // All time, so that an export made before deleting the company leaves nothing behind.
  const [period, setPeriod] = useState<Period>({});
  const [separator, setSeparator] = useState(deviceSeparator);
  const [picking, setPicking] = useState<keyof Period | null>(null);
  return (
    <Screen title={exportText.title}>
      <Section title={exportText.period}>
        <ChipRow wrap>
          {presets.map(({ label, from, to }) => (
            <Chip
              key={label}
              label={label}
              selected={from === period.from && to === period.to}
              onPress={() => setPeriod({ from, to })}
            />
          ))}
        </ChipRow>
        <Split>
          {ENDS.map((end) => (
            <PressField
              key={end}
              label={exportText[end]}
              value={period[end] && formatDate(period[end])}
              placeholder={exportText.noLimit}
              icon="calendar-outline"
              onPress={() => setPicking(end)}
            />
          ))}
        </Split>
      </Section>
      <Section title={exportText.files}>
        <RowGroup>
          {ROUTES.map((route) => (
            <ExportRow
              key={route}
              route={route}
              query={{ ...period, separator }}
            />
          ))}
        </RowGroup>
        <SwitchBox
          label={exportText.semicolons}
          hint={exportText.semicolonsHint}
          value={separator === "semicolon"}
          onChange={(on) => setSeparator(on ? "semicolon" : "comma")}
        />
        <Text variant="caption">{exportText.importedLeftOut}</Text>
      </Section>
      {picking && (
        <DateSheet
          title={exportText[picking]}
          value={period[picking]}
          min={picking === "to" ? period.from : undefined}
          max={picking === "from" ? period.to : undefined}
          onSelect={(date) => setPeriod({ ...period, [picking]: date })}
          onClose={() => setPicking(null)}
        />
      )}
    </Screen>
  );
}

interface ExportRowProps {
  route: ExportRoute;
  query: ExportQuery;
}

function ExportRow({ route, query }: ExportRowProps): ReactElement {
  const { start, busy } = useDownload(route);
  const online = useOnline();
  const { title, about } = exportText[route];
  return (
    <Row
      title={title}
      subtitle={busy ? exportText.preparing : about}
      trailing={<Icon name="download-outline" color="accent" />}
      disabled={busy || !online}
      onPress={() => start(query)}
    />
  );
}
