import { reportPeriodInput } from "@yacht-charter/protocol";
import {
  addMonths,
  chartPeriod,
  describePeriod,
  monthOf,
  periodOfMonth,
  periodOfYear,
  yearOf,
  type PlainDate,
  type ReportPeriod,
} from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import {
  Button,
  Chip,
  ChipRow,
  DateField,
  Row,
  RowGroup,
  Sheet,
} from "@/components/ui";
import { useSubmit, useZodForm } from "@/lib/forms";
import { agentsText } from "@/lib/strings/agents";
import { useToday } from "@/lib/use-today";

const text = agentsText.period;

type Preset = [label: string, period: ReportPeriod];

const usualPeriods = (today: PlainDate): Preset[] => [
  [text.allTime, {}],
  [text.twelveMonths, chartPeriod(today)],
  [String(yearOf(today)), periodOfYear(yearOf(today))],
];

const otherPeriods = (today: PlainDate): Preset[] => [
  [text.thisMonth, periodOfMonth(monthOf(today))],
  [text.lastMonth, periodOfMonth(addMonths(monthOf(today), -1))],
  [text.lastYear, periodOfYear(yearOf(today) - 1)],
];

interface PeriodProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodChips({ period, onChange }: PeriodProps): ReactElement {
  const presets = usualPeriods(useToday());
  const [choosing, setChoosing] = useState(false);
  const isChosen = ({ from, to }: ReportPeriod): boolean =>
    from === period.from && to === period.to;
  const other = !presets.some(([, preset]) => isChosen(preset));
  return (
    <>
      <ChipRow wrap={other}>
        {presets.map(([label, preset]) => (
          <Chip
            key={label}
            label={label}
            selected={isChosen(preset)}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          dropdown={other}
          label={other ? describePeriod(period) : text.other}
          selected={other}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      {choosing && (
        <PeriodSheet
          period={period}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function PeriodSheet({
  period,
  onChange,
  onClose,
}: PeriodProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  const form = useZodForm(reportPeriodInput, {
    from: period.from ?? periodOfYear(yearOf(today)).from,
    to: period.to ?? today,
  });
  function choose(chosen: ReportPeriod): void {
    onClose();
    onChange(chosen);
  }
  const { submit } = useSubmit(form, async (dates) => choose(dates));
  return (
    <Sheet title={text.title} subtitle={text.hint} onClose={onClose}>
      <RowGroup>
        {otherPeriods(today).map(([label, preset]) => (
          <Row
            key={label}
            title={label}
            value={describePeriod(preset)}
            onPress={() => choose(preset)}
          />
        ))}
      </RowGroup>
      <DateField control={form.control} name="from" label={text.from} />
      <DateField control={form.control} name="to" label={text.to} />
      <Button label={text.apply} onPress={submit} />
    </Sheet>
  );
}
