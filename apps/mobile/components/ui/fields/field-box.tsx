import { radius, space } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { View } from "react-native";
import { common } from "@/lib/strings/common";
import { fonts } from "../fonts";
import { Icon, type IconName } from "../icon";
import { themedStyles } from "../styles";
import { Tappable } from "../tappable";
import { Text } from "../text";

export interface FieldText {
  label: string;
  /** Shown under the field, until an error takes its place. */
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** What ties a field to its form. */
export interface FieldProps<Values extends FieldValues, Output> extends Omit<
  FieldText,
  "error"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field's box with its hint or error under it. */
export function FieldFrame({
  hint,
  error,
  children,
}: Pick<FieldText, "hint" | "error"> & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.note}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" style={styles.note}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export interface PressFieldProps extends FieldText {
  /** The value as it is shown. */
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens something. A screen reader says "label: value". */
export function PressField({
  label,
  value,
  placeholder = common.choose,
  icon = "chevron-down",
  onPress,
  hint,
  error,
  disabled,
}: PressFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <FieldFrame hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.box, styles.padded, Boolean(error) && styles.invalid]}
      >
        <View style={styles.main}>
          <Text variant="caption">{label}</Text>
          <Text color={value ? "text" : "muted"} style={styles.value}>
            {value || placeholder}
          </Text>
        </View>
        <Icon name={icon} size={16} color="muted" />
      </Tappable>
    </FieldFrame>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  frame: { gap: space.xs },
  note: { paddingHorizontal: space.xs },
  box: {
    minHeight: 60,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  main: { flex: 1, gap: 2 },
  value: { fontSize: 16, lineHeight: 22 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.tones.danger.text },
  // Below 16 points, Safari on a phone zooms in on the field. The box shows the focus.
  inputText: {
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
