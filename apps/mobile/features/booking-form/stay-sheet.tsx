import {
  addDays,
  describeClash,
  findClash,
  holdsNight,
  monthOf,
  nightsOf,
  weekdayOf,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ChipRow,
  Inline,
  MonthGrid,
  Sheet,
  Text,
  usePalette,
  type DayMark,
} from "@/components/ui";
import { common } from "@/lib/strings/common";
import { stayPicker as text } from "@/lib/strings/stay-picker";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { useYachtStays } from "./use-yacht-stays";
import { WeekChips } from "./week-chips";

export type StayEnd = keyof DateRange;

interface StaySheetProps {
  yacht: Yacht | undefined;
  value: DateRange;
  onChange: (dates: DateRange) => void;
  bookingId?: string;
  min?: PlainDate;
  labels: Record<StayEnd, string>;
  /** The end that the next tap sets. Nothing closes the sheet. */
  picking: StayEnd;
  onPickingChange: (end: StayEnd | undefined) => void;
}

export function StaySheet({
  yacht,
  value,
  onChange,
  bookingId,
  min,
  labels,
  picking,
  onPickingChange,
}: StaySheetProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value[picking]));
  const { stays, state } = useYachtStays(yacht?.id, month, bookingId);
  const clash = yacht && findClash(stays, { ...value, yachtId: yacht.id });
  const close = (): void => onPickingChange(undefined);

  function holderOf(night: PlainDate): DayMark["night"] {
    const status = stays.find((stay) => holdsNight(stay, night))?.status;
    return status === "booked" ? "confirmed" : status;
  }

  function markOf(date: PlainDate): DayMark {
    const night = holderOf(date);
    const emphasis = weekdayOf(date) === yacht?.changeoverDay;
    return {
      morning: holderOf(addDays(date, -1)),
      night,
      emphasis,
      disabled: min !== undefined && date < min,
      note: [night && text.taken[night], emphasis && text.changeover]
        .filter(Boolean)
        .join(", "),
    };
  }

  function pick(date: PlainDate): void {
    const isEnd = picking === "endDate" && date > value.startDate;
    onChange(
      isEnd
        ? { startDate: value.startDate, endDate: date }
        : { startDate: date, endDate: addDays(date, nightsOf(value)) },
    );
    onPickingChange(isEnd ? "startDate" : "endDate");
  }

  return (
    <Sheet
      title={text.title}
      subtitle={`${labels[picking]}: ${text.prompts[picking].toLowerCase()}`}
      onClose={close}
      footer={
        <>
          <View aria-live="polite" style={styles.summary}>
            <Text strong>
              {format.range(value)} · {text.nights(nightsOf(value))}
            </Text>
            {/* Two lines are kept for it, so that the days stay under the thumb. */}
            <Text
              variant="caption"
              color={clash ? "danger" : "muted"}
              numberOfLines={2}
              style={styles.remark}
            >
              {clash && describeClash(clash)}
              {yacht && state === "loading" && text.checking}
              {yacht && state === "unknown" && text.unknown}
            </Text>
          </View>
          <Button label={common.done} onPress={close} />
        </>
      }
    >
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        start={value.startDate}
        end={value.endDate}
        today={today}
        markOf={markOf}
        onSelect={pick}
      />
      {yacht && <Legend changeoverDay={yacht.changeoverDay} />}
      <ChipRow wrap>
        <WeekChips value={value} onChange={onChange} />
      </ChipRow>
    </Sheet>
  );
}

function Legend({ changeoverDay }: { changeoverDay: number }): ReactElement {
  const { bars } = usePalette();
  return (
    <Inline wrap spread gap="xs">
      <Inline>
        {(["confirmed", "option", "blocked"] as const).map((kind) => (
          <Inline key={kind} gap="xs">
            <View
              style={[styles.swatch, { backgroundColor: bars[kind].fill }]}
            />
            <Text variant="caption">{text.taken[kind]}</Text>
          </Inline>
        ))}
      </Inline>
      <Text variant="caption" strong color="accent">
        {text.changeoverOn(changeoverDay)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  remark: { minHeight: 36 },
  swatch: { width: space.md, height: space.xs },
});
