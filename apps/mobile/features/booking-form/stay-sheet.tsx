import {
  addDays,
  findClash,
  monthOf,
  nightsOf,
  type DateRange,
  type PlainDate,
  type Yacht,
} from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  Inline,
  MonthList,
  Sheet,
  Text,
  themedStyles,
} from "@/components/ui";
import { common } from "@/lib/strings/common";
import { stayPicker as text } from "@/lib/strings/stay-picker";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import { clashMessage } from "./clash-notice";
import { StayLegend, StayMonth } from "./stay-month";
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
  const styles = useStyles();
  const { stays, state } = useYachtStays(
    yacht?.id,
    monthOf(value.startDate),
    bookingId,
  );
  const clash = yacht && findClash(stays, { ...value, yachtId: yacht.id });
  const close = (): void => onPickingChange(undefined);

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
      scroll={false}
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
              {clash && clashMessage(clash)}
              {yacht && state === "loading" && text.checking}
              {yacht && state === "unknown" && text.unknown}
            </Text>
          </View>
          <Button label={common.done} onPress={close} />
        </>
      }
    >
      <MonthList opensOn={value.startDate} min={min}>
        {(month) => (
          <StayMonth
            {...{ month, yacht, bookingId, min, today }}
            start={value.startDate}
            end={value.endDate}
            onSelect={pick}
          />
        )}
      </MonthList>
      <View style={styles.panel}>
        <Inline wrap spread gap="xs">
          <Inline>
            <WeekChips value={value} onChange={onChange} />
          </Inline>
          {yacht && (
            <Text variant="caption" strong color="accent">
              {text.changeoverOn(yacht.changeoverDay)}
            </Text>
          )}
        </Inline>
        {yacht && <StayLegend />}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { flex: 1 },
  remark: { minHeight: 36 },
  panel: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
