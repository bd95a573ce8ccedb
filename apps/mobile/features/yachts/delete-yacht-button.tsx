import { ApiError } from "@yacht-charter/client";
import type { Yacht } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Button, confirm, toast } from "@/components/ui";
import { messageOf, useApiMutation, useOnline } from "@/lib/api";
import { yachtsText } from "@/lib/strings/yachts";

const text = yachtsText.form;

export interface DeleteYachtButtonProps {
  yacht: Yacht;
  onDeleted: () => void;
  onDeactivated: () => void;
}

/** Where future bookings stand in the way, it offers to deactivate the yacht instead. */
export function DeleteYachtButton({
  yacht: { id, name, active },
  onDeleted,
  onDeactivated,
}: DeleteYachtButtonProps): ReactElement {
  const online = useOnline();
  const remove = useApiMutation("deleteYacht");
  const update = useApiMutation("updateYacht");

  async function offerDeactivation(refusal: unknown): Promise<void> {
    const booked =
      refusal instanceof ApiError && refusal.code === "yacht_has_bookings";
    if (!booked || !active) throw refusal;
    const agreed = await confirm({
      title: text.cannotDelete(name),
      message: refusal.message,
      confirmLabel: text.deactivate,
    });
    if (!agreed) return;
    await update.mutateAsync({ params: { id }, body: { active: false } });
    toast(text.deactivated(name));
    onDeactivated();
  }

  async function deleteYacht(): Promise<void> {
    const agreed = await confirm({
      title: text.deleteQuestion(name),
      message: text.deleteHint,
      confirmLabel: text.deleteConfirm,
      danger: true,
    });
    if (!agreed) return;
    await remove.mutateAsync({ params: { id } }).then(() => {
      toast(text.deleted(name));
      onDeleted();
    }, offerDeactivation);
  }

  return (
    <Button
      variant="danger"
      label={text.delete}
      disabled={!online}
      busy={remove.isPending || update.isPending}
      onPress={() =>
        deleteYacht().catch((error) =>
          toast(messageOf(error), { failed: true }),
        )
      }
    />
  );
}
