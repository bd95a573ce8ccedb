import { describeClash } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Notice, type NoticeProps } from "@/components/ui";
import { bookingForm as text } from "@/lib/strings/booking-form";
import { stayPicker } from "@/lib/strings/stay-picker";
import type { Charter } from "./use-charter";

/** Names the booking in the way. Dates that could not be checked never pass as free. */
export function ClashNotice({
  charter: { yacht, clash, state },
  action,
}: {
  charter: Charter;
  action?: NoticeProps["action"];
}): ReactElement | null {
  if (!yacht) return null;
  if (clash)
    return (
      <Notice
        tone="danger"
        title={text.taken(yacht.name)}
        message={describeClash(clash)}
        action={action}
      />
    );
  return state === "unknown" ? (
    <Notice tone="warning" message={stayPicker.unknown} />
  ) : null;
}
