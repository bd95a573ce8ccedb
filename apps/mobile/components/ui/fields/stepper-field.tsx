import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { common } from "@/lib/strings/common";
import { IconButton } from "../button";
import { Text } from "../text";
import { FieldFrame, useFieldStyles, type FieldProps } from "./field-box";

export interface StepperFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  min?: number;
  max?: number;
  /** Follows the number, such as `of 10`. */
  suffix?: string;
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
  min = 0,
  max = Infinity,
  suffix,
}: StepperFieldProps<Values, Output>): ReactElement {
  const box = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const value: number = field.value ?? min;
  return (
    <FieldFrame hint={hint} error={fieldState.error?.message}>
      <View
        style={[
          box.box,
          box.padded,
          styles.tight,
          fieldState.invalid && box.invalid,
        ]}
      >
        <View accessible aria-live="polite" style={box.main}>
          <Text variant="caption">{label}</Text>
          <Text tabular style={box.value}>
            {suffix ? `${value} ${suffix}` : value}
          </Text>
        </View>
        <IconButton
          variant="link"
          icon="remove"
          label={common.fewer(label)}
          disabled={disabled || value <= min}
          onPress={() => field.onChange(Math.min(max, value - 1))}
        />
        <IconButton
          variant="link"
          icon="add"
          label={common.more(label)}
          disabled={disabled || value >= max}
          onPress={() => field.onChange(Math.max(min, value + 1))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tight: { gap: 0, paddingRight: 0, paddingVertical: 0 },
});
