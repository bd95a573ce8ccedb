import { radius, space } from "@yacht-charter/theme";
import { useEffect, type ReactElement } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "@/lib/store";
import { common } from "@/lib/strings/common";
import { Button } from "../button";
import { Icon } from "../icon";
import { themedStyles } from "../styles";
import { Text } from "../text";
import { openQuestion, openSheets, shownToast } from "@/lib/overlays";

/** Clears the action bar and the tab bar. */
const TOAST_LIFT = 88;

/**
 * Draws the question and the toast. iOS shows only one of two sibling modals, so these are
 * plain views, drawn by the host in the topmost sheet, or by the root's when no sheet is open.
 */
export function OverlayHost({
  sheetId,
}: {
  sheetId?: string;
}): ReactElement | null {
  if (useStore(openSheets).at(-1) !== sheetId) return null;
  return (
    <>
      <QuestionDialog />
      <ToastBar />
    </>
  );
}

function QuestionDialog(): ReactElement | null {
  const styles = useStyles();
  const question = useStore(openQuestion);
  useEffect(() => {
    if (!question) return;
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      question.answer("cancel");
      return true;
    });
    return () => back.remove();
  }, [question]);
  if (!question) return null;
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View
        role="alertdialog"
        aria-label={question.title}
        ref={takeFocus}
        tabIndex={-1}
        style={styles.dialog}
      >
        <Text role="heading" aria-level={2} variant="heading">
          {question.title}
        </Text>
        {Boolean(question.message) && (
          <Text color="muted">{question.message}</Text>
        )}
        <View style={styles.answers}>
          <Button
            variant={question.danger ? "danger" : "primary"}
            label={question.confirmLabel}
            onPress={() => question.answer("confirm")}
          />
          {question.otherLabel && (
            <Button
              variant="secondary"
              label={question.otherLabel}
              onPress={() => question.answer("other")}
            />
          )}
          <Button
            variant={question.otherLabel ? "link" : "secondary"}
            label={question.cancelLabel ?? common.cancel}
            onPress={() => question.answer("cancel")}
          />
        </View>
      </View>
    </View>
  );
}

function takeFocus(dialog: View | null): void {
  if (Platform.OS === "web") dialog?.focus();
}

function ToastBar(): ReactElement | null {
  const styles = useStyles();
  const shown = useStore(shownToast);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (shown) AccessibilityInfo.announceForAccessibility(shown.message);
  }, [shown]);
  if (!shown) return null;
  return (
    <View style={[styles.toastLane, { bottom: bottom + TOAST_LIFT }]}>
      <View role={shown.failed ? "alert" : "status"} style={styles.toast}>
        <Icon
          name={shown.failed ? "alert-circle" : "checkmark-circle"}
          color="onAccent"
        />
        <Text variant="small" strong color="onAccent" style={styles.toastText}>
          {shown.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    padding: space.xl,
    gap: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  answers: { marginTop: space.md, gap: space.sm },
  toastLane: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  toastText: { flexShrink: 1, minWidth: 0 },
}));
