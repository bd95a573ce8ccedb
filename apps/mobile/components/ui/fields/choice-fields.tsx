import { formatDate, type PlainDate } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { common } from "@/lib/strings/common";
import { Button } from "../button";
import { Chip, ChipRow } from "../chip";
import { Column, Split } from "../layout";
import { DateSheet } from "../overlays/date-sheet";
import { PickerSheet, type Choice } from "../overlays/picker-sheet";
import { Sheet } from "../overlays/sheet";
import { Text } from "../text";
import { FieldFrame, PressField, type FieldProps } from "./field-box";

export interface SelectFieldProps<
  Values extends FieldValues,
  Output,
  Value,
> extends FieldProps<Values, Output> {
  choices: readonly Choice<Value>[];
  placeholder?: string;
  /** Called after the user chose. */
  onChosen?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  choices,
  onChosen,
  ...props
}: SelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <>
      <PressField
        {...props}
        value={choices.find(({ value }) => value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet<Value>
          title={props.label}
          choices={choices}
          value={field.value}
          onSelect={(value) => {
            field.onChange(value);
            onChosen?.(value);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A choice among a few, all in view. */
export function ChipsField<Values extends FieldValues, Output, Value>({
  control,
  name,
  choices,
  onChosen,
  label,
  hint,
  disabled,
}: SelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} error={fieldState.error?.message}>
      <Text variant="label">{label}</Text>
      <ChipRow wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            selected={choice.value === field.value}
            disabled={disabled || choice.disabled}
            onPress={() => {
              field.onChange(choice.value);
              onChosen?.(choice.value);
            }}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...props
}: FieldProps<Values, Output> & {
  min?: PlainDate;
  max?: PlainDate;
  placeholder?: string;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const error =
    fieldState.error &&
    (field.value ? fieldState.error.message : common.chooseDate);
  return (
    <>
      <PressField
        {...props}
        icon="calendar-outline"
        value={
          field.value ? formatDate(field.value, "EEE d MMM yyyy") : undefined
        }
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet
          title={props.label}
          value={field.value}
          min={min}
          max={max}
          onSelect={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");
const HOURS = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
const HOUR_ROWS = [0, 4, 8, 12, 16, 20].map((first) =>
  HOURS.slice(first, first + 4),
);
const MINUTES = ["00", "15", "30", "45"];

/** `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [hour = "12", minute = "00"] = field.value
    ? String(field.value).split(":")
    : [];
  const chipOf = (time: string): ReactElement => (
    <Chip
      key={time}
      label={time}
      selected={time === field.value}
      onPress={() => field.onChange(time)}
    />
  );
  return (
    <>
      <PressField
        {...props}
        icon="time-outline"
        value={field.value}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={props.label}
          subtitle={field.value}
          onClose={() => setOpen(false)}
        >
          <Column gap="xs">
            <Text variant="label">{common.hour}</Text>
            <View>
              {HOUR_ROWS.map((hours) => (
                <Split key={hours[0]}>
                  {hours.map((other) => chipOf(`${other}:${minute}`))}
                </Split>
              ))}
            </View>
            <Text variant="label">{common.minutes}</Text>
            <Split>
              {MINUTES.map((other) => (
                <Chip
                  key={other}
                  label={`:${other}`}
                  selected={other === minute}
                  onPress={() => field.onChange(`${hour}:${other}`)}
                />
              ))}
            </Split>
          </Column>
          <Button label={common.done} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
