import { themedStyles } from "@/components/ui";
import { DATES_HEIGHT } from "./timeline";

export const useFrameStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  top: {
    height: DATES_HEIGHT,
    flexDirection: "row",
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  side: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRightWidth: 1,
  },
  lanes: { backgroundColor: colors.card },
}));
