import { space, TOUCH_TARGET } from "@yacht-charter/theme";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { common } from "@/lib/strings/common";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** False on a tab's first screen. A function replaces going back. */
  back?: boolean | (() => void);
  /** Makes the title a dropdown. */
  onTitlePress?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  back = true,
  onTitlePress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const titles = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="caret-down" size={14} />}
      </View>
      {Boolean(subtitle) && (
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={styles.header}>
      {back && (
        <IconButton
          icon="arrow-back"
          label={common.back}
          onPress={back === true ? goBack : back}
        />
      )}
      {onTitlePress ? (
        <Tappable onPress={() => onTitlePress()} style={styles.titles}>
          {titles}
        </Tappable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
  titleLine: { flexDirection: "row", alignItems: "center", gap: space.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
