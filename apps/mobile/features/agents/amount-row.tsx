import { space } from "@yacht-charter/theme";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column, Inline, Tappable, Text } from "@/components/ui";

export interface AmountRowProps {
  title: string;
  amount: string;
  subtitle?: string;
  /** These two share the last line. */
  note: ReactNode;
  amountNote: ReactNode;
  leading?: ReactNode;
  onPress: () => void;
}

/** Laid out line by line, so that a long note under the amount does not squeeze the title. */
export function AmountRow({
  title,
  amount,
  subtitle,
  note,
  amountNote,
  leading,
  onPress,
}: AmountRowProps): ReactElement {
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {leading}
      <Column gap="xs" style={styles.fill}>
        <Inline style={styles.head}>
          <Text strong numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <Text tabular>{amount}</Text>
        </Inline>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        <Inline wrap gap="xs">
          {note}
          <View style={styles.end}>{amountNote}</View>
        </Inline>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm, paddingVertical: space.md },
  head: { alignItems: "flex-start" },
  // Without it a browser lets a long address push the amount out of the row.
  fill: { flex: 1, minWidth: 0 },
  end: { marginLeft: "auto" },
});
