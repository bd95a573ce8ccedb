import { router } from "expo-router";
import { homePath } from "@/lib/session";

/** Works from a tab too, where `dismissTo` does nothing. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(homePath());
}
