import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { common } from "@/lib/strings/common";
import { IconButton } from "./button";
import { useFieldStyles } from "./fields/field-box";
import { Icon } from "./icon";
import { themedStyles, usePalette } from "./styles";

export interface SearchBoxProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && field.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[field.inputText, styles.input]}
      />
      {value !== "" && (
        <IconButton
          variant="link"
          icon="close-circle"
          label={common.clearSearch}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
}));
