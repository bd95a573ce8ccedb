import { radius, space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { themedStyles } from "./styles";
import { Tappable } from "./tappable";
import { Text } from "./text";

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** It opens a list of choices. */
  dropdown?: boolean;
  icon?: IconName;
  disabled?: boolean;
  "aria-label"?: string;
}

/** A browser calls a toggled button pressed; a phone calls it selected. */
export const selectedState = (selected: boolean | undefined): object =>
  Platform.OS === "web"
    ? { "aria-pressed": selected }
    : { "aria-selected": selected };

export function Chip({
  label,
  onPress,
  selected,
  dropdown,
  icon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? "onAccent" : "muted";
  return (
    <Tappable
      aria-label={label}
      {...props}
      {...selectedState(selected)}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text
          variant="caption"
          strong
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {dropdown && <Icon name="caret-down" size={11} color={ink} />}
      </View>
    </Tappable>
  );
}

/** Scrolls sideways out to the page's edges, or wraps. */
export function ChipRow({
  children,
  wrap,
}: {
  children: ReactNode;
  wrap?: boolean;
}): ReactElement {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    justifyContent: "center",
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg, gap: space.sm },
}));
