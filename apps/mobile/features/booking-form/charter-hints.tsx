import {
  charterHints,
  type CharterHint,
  type Yacht,
} from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import { bookingForm } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import type { StepProps } from "./step-props";

const text = bookingForm.hints;

export function CharterHints({
  form,
  charter: { dates, stays },
  yacht,
}: StepProps & { yacht: Yacht }): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const [embarkPort, guests, skipper] = useWatch({
    control: form.control,
    name: ["embarkPort", "guests", "skipper"],
  });

  function wordsFor(hint: CharterHint): string {
    switch (hint.kind) {
      case "start_passed":
        return text.startPassed;
      case "off_changeover":
        return text.offChangeover(yacht.name, yacht.changeoverDay);
      case "other_port":
        return text.otherPort(hint.port, format.date(hint.since));
      case "no_skipper_berth":
        return text.noSkipperBerth;
    }
  }

  const charter = { ...dates, embarkPort, guests, skipper };
  const hints = charterHints(charter, yacht, stays, today);
  return hints.length === 0 ? null : (
    <Notice tone="warning" message={hints.map(wordsFor).join("\n")} />
  );
}
