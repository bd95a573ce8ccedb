import { radius } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { themedStyles } from "../styles";
import { Tappable } from "../tappable";
import { Text } from "../text";
import {
  FieldFrame,
  useFieldStyles,
  type FieldProps,
  type FieldText,
} from "./field-box";

export interface SwitchBoxProps extends FieldText {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch that belongs to no form. The whole box is the target. */
export function SwitchBox({
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
}: SwitchBoxProps): ReactElement {
  const box = useFieldStyles();
  const styles = useStyles();
  return (
    <FieldFrame error={error}>
      <Tappable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[box.box, box.padded]}
      >
        <View style={box.main}>
          <Text>{label}</Text>
          {Boolean(hint) && <Text variant="caption">{hint}</Text>}
        </View>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Tappable>
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  onChosen,
  ...props
}: FieldProps<Values, Output> & {
  onChosen?: (value: boolean) => void;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchBox
      {...props}
      value={Boolean(field.value)}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChosen?.(value);
      }}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    marginLeft: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.sunken,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
