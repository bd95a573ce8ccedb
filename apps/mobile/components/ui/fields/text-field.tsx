import { space } from "@yacht-charter/theme";
import { useState, type ReactElement, type Ref } from "react";
import { useController, type FieldValues } from "react-hook-form";
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from "react-native";
import { feedback, usePalette } from "../styles";
import { Text } from "../text";
import {
  FieldFrame,
  useFieldStyles,
  type FieldProps,
  type FieldText,
} from "./field-box";

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  code: { autoCapitalize: "characters", autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface Typing extends Omit<TextInputProps, "style"> {
  /** Picks the keyboard and its corrections. */
  kind?: keyof typeof KEYBOARDS;
  /** Follows the label, such as a currency or `%`. */
  unit?: string;
}

export interface TextBoxProps extends FieldText, Typing {
  ref?: Ref<TextInput>;
}

/** A text field that belongs to no form. */
export function TextBox({
  label,
  hint,
  error,
  disabled,
  kind = "text",
  unit,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const field = useFieldStyles();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame hint={hint} error={error}>
      <View
        style={[
          field.box,
          focused && field.focused,
          Boolean(error) && field.invalid,
          disabled && feedback.disabled,
        ]}
      >
        <Text
          aria-hidden
          variant="caption"
          numberOfLines={1}
          style={styles.label}
        >
          {unit ? `${label} (${unit})` : label}
        </Text>
        {/* The input fills the box, under the label, so that a tap anywhere reaches it. */}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          placeholderTextColor={usePalette().muted}
          {...KEYBOARDS[kind]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            field.inputText,
            styles.input,
            { paddingTop: 10 + 18 * fontScale },
            input.multiline && styles.multiline,
          ]}
        />
      </View>
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FieldProps<Values, Output> & Typing): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      {...props}
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        props.onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: space.sm,
    left: space.md,
    right: space.md,
    pointerEvents: "none",
  },
  input: {
    minHeight: 58,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
});
