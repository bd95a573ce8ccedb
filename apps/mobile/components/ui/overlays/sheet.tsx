import { radius, READABLE_WIDTH, space } from "@yacht-charter/theme";
import {
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "@/lib/store";
import { common } from "@/lib/strings/common";
import { ActionBar, type ActionBarProps } from "../action-bar";
import { IconButton } from "../button";
import { OfflineBanner } from "../offline-banner";
import { themedStyles } from "../styles";
import { Text } from "../text";
import { useUnloadWarning } from "../use-unload-warning";
import { OverlayHost } from "./overlay-host";
import { confirm, openQuestion, openSheets, shownToast } from "@/lib/overlays";

/** iOS drops a modal that is presented while another is still leaving. */
const HANDOVER_MS = Platform.OS === "ios" ? 400 : 0;
let lastClosedAt = 0;

/** Registers a sheet as the topmost one, and says when it may appear. */
function useTurn(id: string): boolean {
  const [ready, setReady] = useState(HANDOVER_MS === 0);
  useEffect(() => {
    Keyboard.dismiss();
    // It would cover the rows of a short sheet.
    shownToast.set(null);
    openSheets.set([...openSheets.get(), id]);
    const wait = Math.min(HANDOVER_MS, lastClosedAt + HANDOVER_MS - Date.now());
    const timer = wait > 0 ? setTimeout(() => setReady(true), wait) : undefined;
    if (timer === undefined) setReady(true);
    return () => {
      clearTimeout(timer);
      lastClosedAt = Date.now();
      openSheets.set(openSheets.get().filter((other) => other !== id));
    };
  }, [id]);
  return ready;
}

export interface SheetProps extends ActionBarProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Closing asks first. */
  dirty?: boolean;
  /** False gives a bare body of a fixed height, for a list. */
  scroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. A sheet that opens over it goes among its children. */
export function Sheet({
  title,
  subtitle,
  onClose,
  dirty,
  scroll = true,
  footer,
  error,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const ready = useTurn(id);
  const covered = useStore(openSheets).slice(0, -1).includes(id);
  useUnloadWarning(Boolean(dirty));

  async function close(): Promise<void> {
    const question = openQuestion.get();
    if (question) question.answer("cancel");
    else if (!dirty || (await confirm(common.discardChanges))) onClose();
  }

  return (
    <Modal
      visible={ready}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={title}
      // A browser no longer calls a covered sheet a dialog.
      aria-hidden={Platform.OS === "web" && covered}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            !scroll && styles.tall,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.head}>
            <View style={styles.fill}>
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={2}
              >
                {title}
              </Text>
              {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
            </View>
            <IconButton
              variant="link"
              icon="close"
              label={common.close}
              onPress={close}
            />
          </View>
          {Boolean(footer) && <OfflineBanner />}
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          <ActionBar footer={footer} error={error} />
        </View>
      </KeyboardAvoidingView>
      <OverlayHost sheetId={id} />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.chrome,
  },
  tall: { height: 640 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  body: { backgroundColor: colors.page },
  content: { padding: space.lg, gap: space.md },
}));
