import type { BookingDetail } from "@yacht-charter/protocol";
import type { ReactElement } from "react";
import { Button, Inline, Notice, Text } from "@/components/ui";
import { describeEntry } from "@/features/booking-detail/history-text";
import { bookingForm } from "@/lib/strings/booking-form";
import { useFormat } from "@/lib/use-format";

const text = bookingForm.stale;

/** Says what someone else did while the form was open, and lets the user choose how to go on. */
export function StaleNotice({
  read,
  latest,
  onChoose,
}: {
  read: BookingDetail;
  latest: BookingDetail;
  onChoose: (keepMine: boolean) => void;
}): ReactElement {
  const format = useFormat();
  const news = latest.history
    .slice(read.history.length)
    .filter(({ type }) => type === "status" || type === "edited");
  return (
    <Notice tone="warning" title={text.title} message={text.message}>
      {news.map((entry) => {
        const { title, details } = describeEntry(entry, latest, format);
        return (
          <Text key={entry.id} variant="small">
            {[`${title} (${entry.by})`, ...details].join("\n")}
          </Text>
        );
      })}
      <Inline wrap gap="lg">
        <Button
          variant="link"
          label={text.keep}
          onPress={() => onChoose(true)}
        />
        <Button
          variant="link"
          label={text.discard}
          onPress={() => onChoose(false)}
        />
      </Inline>
    </Notice>
  );
}
