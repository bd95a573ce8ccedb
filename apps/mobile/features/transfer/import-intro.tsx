import { importKinds, type ImportKind } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import { Card, Chip, ChipRow, Row, RowGroup, Text } from "@/components/ui";
import { importText } from "@/lib/strings/transfer";
import { deviceSeparator } from "./device-separator";
import { useDownload } from "./use-download";

interface ImportIntroProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
}

export function ImportIntro({ kind, onKind }: ImportIntroProps): ReactElement {
  const template = useDownload(
    kind === "yachts" ? "getYachtsTemplate" : "getBookingsTemplate",
  );
  return (
    <>
      <ChipRow wrap>
        {importKinds.map((choice) => (
          <Chip
            key={choice}
            label={importText.kinds[choice]}
            selected={choice === kind}
            onPress={() => onKind(choice)}
          />
        ))}
      </ChipRow>
      <Card>
        {[...importText.about[kind], importText.previewFirst].map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Card>
      <RowGroup>
        <Row
          icon="download-outline"
          title={importText.template}
          subtitle={importText.templateHint}
          chevron={false}
          disabled={template.busy}
          onPress={() => template.start({ separator: deviceSeparator() })}
        />
      </RowGroup>
    </>
  );
}
