import { createStore } from "./store";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** A second way to go on. */
  otherLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

export type Answer = "confirm" | "other" | "cancel";

export interface Toast {
  message: string;
  failed: boolean;
}

const TOAST_MS = 4000;

/** The ids of the open sheets, topmost last. */
export const openSheets = createStore<string[]>([]);
export const openQuestion = createStore<
  (Question & { answer: (answer: Answer) => void }) | null
>(null);
export const shownToast = createStore<Toast | null>(null);

export function ask(question: Question): Promise<Answer> {
  openQuestion.get()?.answer("cancel");
  return new Promise((resolve) =>
    openQuestion.set({
      ...question,
      answer(answer) {
        openQuestion.set(null);
        resolve(answer);
      },
    }),
  );
}

/** Resolves to whether the user agreed. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === "confirm";
}

export function toast(message: string, { failed = false } = {}): void {
  const shown = { message, failed };
  shownToast.set(shown);
  setTimeout(
    () => shownToast.get() === shown && shownToast.set(null),
    failed ? 2 * TOAST_MS : TOAST_MS,
  );
}
