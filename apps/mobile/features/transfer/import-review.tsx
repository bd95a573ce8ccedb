import type { ImportReport } from "@yacht-charter/protocol";
import type { ImportAnswers, ImportKind } from "@yacht-charter/rules";
import type { ReactElement } from "react";
import {
  Button,
  Card,
  Inline,
  KeyValue,
  List,
  Notice,
  Pill,
  Row,
  RowGroup,
  Section,
  Split,
  Text,
} from "@/components/ui";
import { importText } from "@/lib/strings/transfer";

interface ImportReviewProps {
  kind: ImportKind;
  fileName: string | undefined;
  report: ImportReport;
  onAnswer: (answers: ImportAnswers) => void;
  onChangeFile: () => void;
}

/** Questions first, then errors, then the rows as they were read. */
export function ImportReview(props: ImportReviewProps): ReactElement {
  const { errors, questions, preview, rowCount } = props.report;
  // An open question is also among the errors, and its answer may bring or settle others.
  const listed = questions.length > 0 ? [] : errors;
  const items = [
    ...listed.map(({ row, message }, index) => (
      <Card key={`error ${index}`} gap="xs">
        <Text strong color="danger">
          {importText.row(row)}
        </Text>
        <Text variant="small">{message}</Text>
      </Card>
    )),
    ...(questions.length > 0 || preview.length === 0
      ? []
      : [
          <Section
            key="as read"
            title={importText.asRead(preview.length, rowCount)}
          />,
          ...preview.map((row) => <PreviewRow key={row.row} {...row} />),
        ]),
  ];
  return (
    <List
      cards
      header={<Summary {...props} />}
      items={items}
      keyOf={({ key }) => String(key)}
      renderItem={(item) => item}
    />
  );
}

function Summary({
  kind,
  fileName,
  report,
  onAnswer,
  onChangeFile,
}: ImportReviewProps): ReactElement {
  const { questions, unknownColumns, notes } = report;
  const remarks = [
    ...(unknownColumns.length > 0
      ? [importText.unknownColumns(unknownColumns)]
      : []),
    ...notes,
  ];
  return (
    <>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={fileName}
          subtitle={importText.rows(report.rowCount)}
          trailing={
            <Text variant="small" strong color="accent">
              {importText.change}
            </Text>
          }
          onPress={onChangeFile}
        />
      </RowGroup>
      {questions.map(({ option, row, text, choices }) => (
        <Card key={option}>
          <Text strong>{importText.question(row, text)}</Text>
          <Text variant="caption">{importText.questionHint}</Text>
          <Split>
            {choices.map(({ value, label }) => (
              <Button
                key={value}
                variant="secondary"
                label={label}
                onPress={() => onAnswer({ [option]: value })}
              />
            ))}
          </Split>
        </Card>
      ))}
      {questions.length === 0 && <Verdict kind={kind} report={report} />}
      {remarks.length > 0 && (
        <Notice
          tone="warning"
          title={importText.remarks}
          message={remarks.join("\n")}
        />
      )}
    </>
  );
}

function Verdict({
  kind,
  report: { created, skipped, errors, errorCount },
}: Pick<ImportReviewProps, "kind" | "report">): ReactElement {
  if (errorCount === 0)
    return (
      <Notice
        tone={created > 0 ? "success" : "neutral"}
        title={importText.ready(created, kind)}
        message={skipped > 0 ? importText.willSkip(skipped) : undefined}
      />
    );
  const cutShort =
    errors.length < errorCount ? importText.firstErrors(errors.length) : "";
  return (
    <Notice
      tone="danger"
      title={importText.errors(errorCount)}
      message={`${importText.errorsHint} ${cutShort}`.trim()}
    />
  );
}

function PreviewRow({
  row,
  outcome,
  note,
  values,
}: ImportReport["preview"][number]): ReactElement {
  return (
    <Card gap="xs">
      <Inline spread>
        <Text strong>{importText.row(row)}</Text>
        <Pill {...importText.outcomes[outcome]} />
      </Inline>
      {Boolean(note) && <Text variant="caption">{note}</Text>}
      {values.map(({ column, value }) => (
        <KeyValue
          key={column}
          label={importText.column(column)}
          value={value}
        />
      ))}
    </Card>
  );
}
