import { useImperativeHandle, type Ref } from "react";
import { useFormState } from "react-hook-form";
import { useLeaveGuard } from "@/components/ui";
import type { BookingFormState } from "./form-values";

export type Leave = ReturnType<typeof useLeaveGuard>;

/** `useLeaveGuard` on its own, so that the first change does not redraw the whole form. */
export function LeaveGuard({
  form: { control },
  ref,
}: {
  form: BookingFormState;
  ref: Ref<Leave>;
}): null {
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  useImperativeHandle(ref, () => leave);
  return null;
}
