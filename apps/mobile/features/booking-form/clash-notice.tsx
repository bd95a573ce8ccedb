import { describeClash, formatRange, type Stay } from "@yacht-charter/rules";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Notice, type NoticeProps } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { stayPicker } from "@/lib/strings/stay-picker";
import { unbroken } from "@/lib/unbroken";
import type { Charter } from "./use-charter";

/** The server's words for a clash, with its dates kept on one line. */
export function clashMessage(clash: Stay): string {
  return describeClash(clash).replace(formatRange(clash), unbroken);
}

/** An option in the way may be about to lapse, or be one to release. */
function lookAt({ id, reference }: Stay): NoticeProps["action"] {
  if (!id || !reference) return undefined;
  return {
    label: text.openClash(reference),
    onPress: () => router.push(`/bookings/${id}`),
  };
}

/** Names the booking in the way. Dates that could not be checked never pass as free. */
export function ClashNotice({
  charter: { yacht, clash, state },
  action,
}: {
  charter: Pick<Charter, "yacht" | "clash" | "state">;
  /** In place of the link to that booking. */
  action?: NoticeProps["action"];
}): ReactElement | null {
  if (!yacht) return null;
  if (clash)
    return (
      <Notice
        tone="danger"
        title={text.taken(yacht.name)}
        message={clashMessage(clash)}
        action={action ?? lookAt(clash)}
      />
    );
  return state === "unknown" ? (
    <Notice tone="warning" message={stayPicker.unknown} />
  ) : null;
}
