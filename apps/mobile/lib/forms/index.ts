import { zodResolver } from "@hookform/resolvers/zod";
import { Refusal } from "@yacht-charter/rules";
import { useRef, useState } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type * as z from "zod";
import { reportError } from "../crash-reports";
import { common } from "../strings/common";

/** A form whose values are a protocol schema's input. The defaults are read once, so a live update never overwrites it. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** For the `error` of a screen or sheet. */
  error: unknown;
}

function fieldMessages(error: unknown): [string, string][] {
  return error instanceof Refusal
    ? Object.entries((error.details.fields ?? {}) as Record<string, string>)
    : [];
}

/** Checks the form, then saves. A refusal's `details.fields` land beside their fields; any other failure is `error`. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): Submission {
  const [failure, setFailure] = useState<unknown>(null);
  const running = useRef(false);
  const { errors, isSubmitting, submitCount } = form.formState;

  async function attempt(values: Output): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      reportError(error);
      const messages = fieldMessages(error);
      const placed = messages.filter(
        ([name]) => get(form.getValues(), name) !== undefined,
      );
      for (const [name, message] of placed)
        form.setError(
          name as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        );
      if (placed.length === 0 || placed.length < messages.length)
        setFailure(error);
    }
  }

  async function submit(): Promise<void> {
    // A second tap can come before the button is drawn as busy.
    if (running.current) return;
    running.current = true;
    setFailure(null);
    await form
      .handleSubmit(attempt, onInvalid)()
      .finally(() => (running.current = false));
  }

  const marked = submitCount > 0 && Object.keys(errors).length > 0;
  return {
    submit: () => void submit(),
    busy: isSubmitting,
    error: failure ?? (marked ? common.checkFields : null),
  };
}
