import { confirm, toast } from "@/components/ui";
import { callApi, messageOf } from "@/lib/api";
import { refreshMe, useMembership } from "@/lib/session";
import { settingsText as text } from "@/lib/strings/settings";

/** Asks, then gives up the user's access to the current company. */
export function useLeaveCompany(): () => Promise<void> {
  const { id: companyId, name } = useMembership();
  return async () => {
    const agreed = await confirm({
      title: text.askLeave(name),
      message: text.leaveHint,
      confirmLabel: text.confirmLeave,
      danger: true,
    });
    if (!agreed) return;
    try {
      await callApi("leaveCompany", { companyId });
      toast(text.left(name));
      await refreshMe();
    } catch (error) {
      toast(messageOf(error), { failed: true });
    }
  };
}
