import { createStore } from "@/lib/store";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Toast {
  message: string;
  failed: boolean;
}

const TOAST_MS = 4000;

/** The ids of the open sheets, topmost last. */
export const openSheets = createStore<string[]>([]);
export const openQuestion = createStore<
  (Question & { answer: (yes: boolean) => void }) | null
>(null);
export const shownToast = createStore<Toast | null>(null);

/** Resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) =>
    openQuestion.set({
      ...question,
      answer(yes) {
        openQuestion.set(null);
        resolve(yes);
      },
    }),
  );
}

export function toast(message: string, { failed = false } = {}): void {
  const shown = { message, failed };
  shownToast.set(shown);
  setTimeout(
    () => shownToast.get() === shown && shownToast.set(null),
    failed ? 2 * TOAST_MS : TOAST_MS,
  );
}
