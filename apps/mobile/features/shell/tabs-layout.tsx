import { radius, READABLE_WIDTH, space } from "@yacht-charter/theme";
import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  AboveTabBar,
  Icon,
  Tappable,
  Text,
  themedStyles,
  type IconName,
} from "@/components/ui";
import { useOpenRequestCount } from "@/features/agents/use-open-request-count";
import { useMembership } from "@/lib/session";
import { shellText } from "@/lib/strings/shell";

interface Tab {
  route: string;
  label: string;
  icon: IconName;
}

const text = shellText.tabs;
const SETTINGS: Tab = {
  route: "settings",
  label: text.settings,
  icon: "options-outline",
};

const OPERATOR_TABS: Tab[] = [
  { route: "index", label: text.calendar, icon: "calendar-clear-outline" },
  { route: "yachts", label: text.yachts, icon: "boat-outline" },
  { route: "invoices", label: text.invoices, icon: "receipt-outline" },
  { route: "agents", label: text.agents, icon: "people-outline" },
  SETTINGS,
];

const AGENT_TABS: Tab[] = [
  { route: "fleets", label: text.fleets, icon: "boat-outline" },
  { route: "index", label: text.availability, icon: "calendar-clear-outline" },
  { route: "my-bookings", label: text.myBookings, icon: "bookmarks-outline" },
  SETTINGS,
];

export function TabsLayout(): ReactElement {
  return (
    <AboveTabBar value>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      />
    </AboveTabBar>
  );
}

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const agent = useMembership().role === "agent";
  const waiting = useOpenRequestCount();
  const focused = state.routes[state.index]?.name;
  // An agent reaches a yacht's weeks from Fleets.
  const current = agent && focused === "yachts" ? "fleets" : focused;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={text.label} style={styles.tabs}>
        {(agent ? AGENT_TABS : OPERATOR_TABS).map(({ route, label, icon }) => {
          const color = route === current ? "accent" : "muted";
          const count = route === "agents" ? waiting : 0;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={count > 0 ? text.waiting(label, count) : label}
              aria-selected={route === current}
              onPress={() =>
                navigation.navigate(
                  route,
                  route === "yachts"
                    ? { screen: "index", pop: true }
                    : undefined,
                )
              }
              style={styles.tab}
            >
              <Icon name={icon} size={23} color={color} />
              <Text
                strong
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
              {count > 0 && (
                <View style={styles.badge}>
                  <Text strong allowFontScaling={false} style={styles.count}>
                    {count}
                  </Text>
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.chrome,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tabs: {
    flexDirection: "row",
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    position: "absolute",
    top: space.xs,
    left: "50%",
    marginLeft: space.xs,
    minWidth: 16,
    paddingHorizontal: space.xs,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.bars.option.fill,
  },
  count: { fontSize: 11, lineHeight: 16, color: colors.bars.option.text },
}));
