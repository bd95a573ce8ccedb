import { READABLE_WIDTH, space } from "@yacht-charter/theme";
import {
  createContext,
  use,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionBar, type ActionBarProps } from "./action-bar";
import { OfflineBanner } from "./offline-banner";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { themedStyles } from "./styles";

/** True above the tab bar, which keeps clear of the home bar itself. */
export const AboveTabBar = createContext(false);

export interface ScreenProps extends ScreenHeaderProps, ActionBarProps {
  children?: ReactNode;
  /** Stays under the header while the body scrolls: a search box or chips. */
  toolbar?: ReactNode;
  /** False gives a bare body that fills the screen, for a list or the calendar. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  fullWidth?: boolean;
  /** The main query's `dataUpdatedAt`. The offline banner gives its age. */
  updatedAt?: number;
}

export function Screen({
  children,
  toolbar,
  footer,
  error,
  scroll = true,
  scrollRef,
  fullWidth,
  updatedAt,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(AboveTabBar) ? 0 : insets.bottom;
  const width = fullWidth ? styles.full : styles.readable;
  const hasBar = Boolean(footer || error);
  return (
    <View
      style={[
        styles.page,
        hasBar && styles.behindBar,
        {
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={[styles.top, { paddingTop: insets.top }]}>
          <View style={width}>
            <ScreenHeader {...header} />
          </View>
        </View>
        <OfflineBanner updatedAt={updatedAt} />
        {Boolean(toolbar) && (
          <View style={[width, styles.toolbar]}>{toolbar}</View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[width, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[width, styles.fill]}>{children}</View>
        )}
        <ActionBar footer={footer} error={error} />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  behindBar: { backgroundColor: colors.chrome },
  fill: { flex: 1 },
  full: { width: "100%" },
  readable: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
  top: {
    backgroundColor: colors.chrome,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  toolbar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.xs,
  },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
}));
