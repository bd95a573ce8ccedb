import { space, TOUCH_TARGET } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text, type Ink } from "./text";

export interface RowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Text on the right, such as an amount. */
  value?: string;
  /** Goes under the value, such as a pill. */
  trailing?: ReactNode;
  color?: Ink;
  onPress?: () => void;
  /** Shown by default on a row that can be pressed and has nothing else on its right. */
  chevron?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  value,
  trailing,
  color,
  onPress,
  chevron = Boolean(onPress && !trailing),
  ...props
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? "muted"} />}
      <View style={styles.main}>
        <Text strong color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {Boolean(value || trailing) && (
        <View style={styles.end}>
          {Boolean(value) && (
            <Text tabular align="right">
              {value}
            </Text>
          )}
          {trailing}
        </View>
      )}
      {chevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  return onPress ? (
    <Tappable {...props} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export interface KeyValueProps {
  label: string;
  value: ReactNode;
  strong?: boolean;
  color?: Ink;
}

/** One line of a breakdown: a label on the left, its figure on the right. */
export function KeyValue({
  label,
  value,
  strong,
  color,
}: KeyValueProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Text
        variant="small"
        strong={strong}
        color={strong ? "text" : "muted"}
        style={styles.key}
      >
        {label}
      </Text>
      <Text
        variant="small"
        tabular
        strong={strong}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.md,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  main: { flex: 1, gap: 2 },
  end: { maxWidth: "50%", alignItems: "flex-end", gap: space.xs },
  pair: { flexDirection: "row", gap: space.md },
  key: { flex: 1 },
  value: { maxWidth: "65%" },
});
