import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Card, Column, Inline, Text, usePalette } from "@/components/ui";
import { importText } from "@/lib/strings/transfer";

interface ImportProgressProps {
  title: string;
  hint: string;
}

/** The work is one request, so it shows the step and the time that has passed. */
export function ImportProgress({
  title,
  hint,
}: ImportProgressProps): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const timer = setInterval(
      () => setSeconds(Math.round((Date.now() - start) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Card>
      <Inline gap="lg">
        <ActivityIndicator aria-label={title} color={usePalette().accent} />
        <Column gap="xs" style={{ flex: 1 }}>
          <Text strong aria-live="polite">
            {title}
          </Text>
          <Text variant="caption">{hint}</Text>
          {seconds > 1 && (
            <Text variant="caption" tabular>
              {importText.elapsed(seconds)}
            </Text>
          )}
        </Column>
      </Inline>
    </Card>
  );
}
