import { radius, space } from "@yacht-charter/theme";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { common } from "@/lib/strings/common";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { themedStyles, usePalette } from "./styles";
import { Text } from "./text";

export interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon = "boat-outline",
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function Loading(): ReactElement {
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator
        aria-label={common.loading}
        color={usePalette().accent}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  badge: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.tones.confirmed.fill,
  },
  message: { maxWidth: 320 },
  action: { marginTop: space.md },
}));
