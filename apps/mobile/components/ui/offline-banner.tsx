import { OFFLINE_MESSAGE } from "@yacht-charter/client";
import { space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useOnline } from "@/lib/api/connection";
import { common } from "@/lib/strings/common";
import { Icon } from "./icon";
import { themedStyles } from "./styles";
import { Text } from "./text";

export function OfflineBanner({
  updatedAt,
}: {
  updatedAt?: number;
}): ReactElement | null {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <View style={styles.words}>
        <Text variant="caption" strong color="warning">
          {OFFLINE_MESSAGE}
        </Text>
        {updatedAt ? (
          <Text variant="caption" color="warning">
            {common.lastUpdated(updatedAt)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.tones.warning.fill,
  },
  words: { flexShrink: 1 },
}));
