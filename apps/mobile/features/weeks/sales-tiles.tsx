import type { PlainDate, Yacht } from "@yacht-charter/rules";
import { space } from "@yacht-charter/theme";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Tappable, Tile } from "@/components/ui";
import { useApiQuery } from "@/lib/api";
import { weeksText } from "@/lib/strings/weeks";
import { useFormat } from "@/lib/use-format";

export interface SalesTilesProps {
  yacht: Yacht;
  year: number;
  onGoTo: (date: PlainDate) => void;
}

export const SalesTiles = memo(function SalesTiles({
  yacht,
  year,
  onGoTo,
}: SalesTilesProps) {
  const format = useFormat();
  const sales = useApiQuery("getYachtSales", {
    params: { id: yacht.id },
    query: { year },
  }).data;
  const free = sales?.nextFreeWeek;
  const nextFree = (
    <Tile
      label={weeksText.nextFree}
      value={free ? format.date(free) : weeksText.unknown}
      color={free ? "accent" : undefined}
    />
  );
  return (
    <View style={styles.tiles}>
      <Tile
        label={weeksText.weeksSold}
        value={String(sales?.weeksSold ?? weeksText.unknown)}
        suffix={sales && `/ ${sales.weeksOffered}`}
      />
      <Tile
        label={weeksText.salesIn(year)}
        value={
          sales
            ? format.price(Math.round(sales.bookedValue))
            : weeksText.unknown
        }
      />
      {free ? (
        <Tappable onPress={() => onGoTo(free)} style={styles.fill}>
          {nextFree}
        </Tappable>
      ) : (
        nextFree
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Each is as wide as its figure needs, so that no amount breaks in two.
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  fill: { flexGrow: 1 },
});
