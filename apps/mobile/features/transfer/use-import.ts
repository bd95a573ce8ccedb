import {
  CSV_TYPE,
  limits,
  XLSX_TYPE,
  type ImportReport,
} from "@yacht-charter/protocol";
import type { ImportAnswers, ImportKind } from "@yacht-charter/rules";
import { useState } from "react";
import { toast } from "@/components/ui";
import { messageOf, useApiMutation } from "@/lib/api";
import { pickFile, type PickedFile } from "@/lib/files";
import { importText } from "@/lib/strings/transfer";

export interface Import {
  fileName: string | undefined;
  stage: "choose" | "checking" | "review" | "saving" | "done";
  report: ImportReport | undefined;
  error: Error | null;
  choose: () => Promise<void>;
  /** Checks the same file again, with any further answers. */
  check: (answers?: ImportAnswers) => void;
  save: () => void;
  startOver: () => void;
}

/** One file's way from the picker, through its preview, to being saved. */
export function useImport(kind: ImportKind): Import {
  const route = kind === "yachts" ? "importYachts" : "importBookings";
  const preview = useApiMutation(route);
  const saving = useApiMutation(route);
  const [chosen, setChosen] = useState<{
    file: PickedFile;
    answers: ImportAnswers;
  }>();

  function check(file: PickedFile, answers: ImportAnswers): void {
    setChosen({ file, answers });
    saving.reset();
    preview.mutate({
      file: uploadOf(file),
      query: { ...answers, dryRun: true },
    });
  }

  function stage(): Import["stage"] {
    if (saving.isPending) return "saving";
    if (saving.data?.errorCount === 0) return "done";
    if (preview.isPending) return "checking";
    return preview.data ? "review" : "choose";
  }

  return {
    fileName: chosen?.file.name,
    stage: stage(),
    // Saving checks again, and may find a clash that the preview could not.
    report: saving.data ?? preview.data,
    error: saving.error ?? preview.error,
    async choose() {
      try {
        const file = await pickFile();
        if (!file) return;
        if (file.bytes.length > limits.uploadBytes)
          toast(importText.tooLarge, { failed: true });
        else check(file, {});
      } catch (error) {
        toast(messageOf(error), { failed: true });
      }
    },
    check: (answers) =>
      chosen && check(chosen.file, { ...chosen.answers, ...answers }),
    save: () =>
      chosen &&
      saving.mutate({ file: uploadOf(chosen.file), query: chosen.answers }),
    startOver() {
      setChosen(undefined);
      preview.reset();
      saving.reset();
    },
  };
}

function uploadOf({ name, bytes }: PickedFile): {
  bytes: PickedFile["bytes"];
  mediaType: string;
} {
  return { bytes, mediaType: /\.xls[xm]$/i.test(name) ? XLSX_TYPE : CSV_TYPE };
}
