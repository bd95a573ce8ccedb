import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { common } from "@/lib/strings/common";
import { confirm } from "@/lib/overlays";
import { goBack } from "./screen-header";
import { useUnloadWarning } from "./use-unload-warning";

/**
 * Asks before a changed form is left by the back button, a swipe, Android's back or closing its tab.
 * Returns `leave`, which navigates without asking, as after a save. By default it goes back.
 */
export function useLeaveGuard(
  changed: boolean,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);
  useUnloadWarning(changed);
  usePreventRemove(changed, async ({ data }) => {
    if (leaving.current || (await confirm(common.discardChanges)))
      navigation.dispatch(data.action);
  });
  return (navigate = goBack) => {
    leaving.current = true;
    navigate();
  };
}
