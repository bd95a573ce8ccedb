import { charterHints, type CharterHint } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import { bookingForm } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";
import { useToday } from "@/lib/use-today";
import type { StepProps } from "./step-props";

const text = bookingForm.hints;

/** The hints of these kinds, so that each stands by the field that it is about. */
export function CharterHints({
  form,
  charter: { yacht, dates, stays },
  kinds,
}: StepProps & { kinds: CharterHint["kind"][] }): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const [embarkPort, guests, skipper] = useWatch({
    control: form.control,
    name: ["embarkPort", "guests", "skipper"],
  });
  if (!yacht) return null;

  const wordsFor = (hint: CharterHint): string => {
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
  };

  const charter = { ...dates, embarkPort, guests, skipper };
  const hints = charterHints(charter, yacht, stays, today).filter(({ kind }) =>
    kinds.includes(kind),
  );
  return hints.length === 0 ? null : (
    <Notice tone="warning" message={hints.map(wordsFor).join("\n")} />
  );
}
