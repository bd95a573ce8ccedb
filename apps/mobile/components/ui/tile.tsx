import { radius, space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "./styles";
import { Text, type Ink } from "./text";

const LONG_FIGURE = 8;

export interface TileProps {
  label: string;
  value: string;
  /** Small print after the value, such as `/ 26`. */
  suffix?: string;
  color?: Ink;
  /** Without its box, for use inside a card. */
  plain?: boolean;
}

export function Tile({
  label,
  value,
  suffix,
  color,
  plain,
}: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, !plain && styles.box]}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={plain || value.length > LONG_FIGURE ? "small" : "figure"}
        strong
        tabular
        color={color}
      >
        {value}
        {Boolean(suffix) && <Text variant="caption"> {suffix}</Text>}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { flexGrow: 1, gap: 2, justifyContent: "space-between" },
  label: { letterSpacing: 0.2 },
  box: {
    paddingVertical: space.md,
    paddingHorizontal: 10,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
}));
