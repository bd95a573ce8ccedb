import type { ImportKind } from "@yacht-charter/rules";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button, EmptyState, SaveButton, Screen } from "@/components/ui";
import { common } from "@/lib/strings/common";
import { importText } from "@/lib/strings/transfer";
import { ImportIntro } from "./import-intro";
import { ImportProgress } from "./import-progress";
import { ImportReview } from "./import-review";
import { useImport } from "./use-import";

export function ImportScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(
    params.kind === "bookings" ? "bookings" : "yachts",
  );
  return <ImportSteps key={kind} kind={kind} onKind={setKind} />;
}

interface ImportStepsProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
}

function ImportSteps({ kind, onKind }: ImportStepsProps): ReactElement {
  const { stage, report, fileName, error, choose, check, save, startOver } =
    useImport(kind);
  const header = { title: importText.title, subtitle: fileName };

  if (stage === "checking")
    return (
      <Screen {...header}>
        <ImportProgress
          title={importText.checking}
          hint={importText.checkingHint}
        />
      </Screen>
    );

  if (!report)
    return (
      <Screen
        {...header}
        error={error}
        footer={
          <>
            {error && (
              <Button
                variant="secondary"
                label={common.retry}
                onPress={check}
              />
            )}
            <SaveButton
              label={error ? importText.chooseAnother : importText.chooseFile}
              onPress={choose}
            />
          </>
        }
      >
        <ImportIntro kind={kind} onKind={onKind} />
      </Screen>
    );

  const { created, skipped } = report;
  if (stage === "saving")
    return (
      <Screen {...header}>
        <ImportProgress
          title={importText.saving(created, kind)}
          hint={importText.savingHint}
        />
      </Screen>
    );

  if (stage === "done")
    return (
      <Screen
        {...header}
        footer={
          <Button
            grow
            label={importText.openCalendar}
            onPress={() => router.dismissTo("/")}
          />
        }
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title={importText.imported(created, kind)}
          message={skipped > 0 ? importText.skipped(skipped) : undefined}
          action={
            kind === "yachts"
              ? {
                  variant: "secondary",
                  label: importText.nextBookings,
                  onPress: () => onKind("bookings"),
                }
              : undefined
          }
        />
      </Screen>
    );

  return (
    <Screen
      title={importText.title}
      subtitle={importText.kinds[kind]}
      back={startOver}
      scroll={false}
      error={error}
      footer={
        created > 0 ? (
          <SaveButton label={importText.save(created, kind)} onPress={save} />
        ) : (
          <SaveButton
            variant={report.questions.length > 0 ? "secondary" : "primary"}
            label={importText.chooseAnother}
            onPress={choose}
          />
        )
      }
    >
      <ImportReview
        kind={kind}
        fileName={fileName}
        report={report}
        onAnswer={check}
        onChangeFile={choose}
      />
    </Screen>
  );
}
