import { parseAmount } from "@yacht-charter/rules";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Platform, View } from "react-native";
import { useSession } from "@/lib/session/hooks";
import { common } from "@/lib/strings/common";
import { Chip, ChipRow } from "../chip";
import type { FieldProps } from "./field-box";
import { TextBox } from "./text-field";

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "default",
} as const);

export interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** The value of an empty field. Null, the default, fails a schema that wants a number. */
  blank?: number | null;
  negative?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  /** Called when the user types, not when the form sets the value. */
  onTyped?: (value: number | null) => void;
}

interface Notation {
  unit?: string;
  whole?: boolean;
  write: (value: number) => string;
}

/** Text that is not one clear number is NaN to the form, so it can never be saved. */
function valueOf(text: string, blank: number | null): number | null {
  if (text.trim() === "") return blank;
  const typed = parseAmount(text);
  return typed.kind === "amount" ? typed.value : NaN;
}

function DecimalField<Values extends FieldValues, Output>({
  control,
  name,
  blank = null,
  negative,
  onTyped,
  whole,
  write,
  ...props
}: NumberFieldProps<Values, Output> & Notation): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const value: number | null = field.value ?? null;
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  // What was typed stays for as long as it means the form's value.
  const written =
    value === null || value === blank || Number.isNaN(value)
      ? ""
      : write(value);
  const text =
    typed !== undefined && Object.is(valueOf(typed, blank), value)
      ? typed
      : written;
  const reading = parseAmount(text);

  function type(next: string): void {
    setTyped(next);
    field.onChange(valueOf(next, blank));
    onTyped?.(valueOf(next, blank));
  }

  const unreadable =
    !focused && text.trim() !== "" && reading.kind === "invalid";
  const problem =
    unreadable && !whole ? common.unreadableNumber : fieldState.error?.message;
  return (
    <View>
      <TextBox
        placeholder={blank === null ? undefined : String(blank)}
        {...props}
        ref={field.ref}
        value={text}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          field.onBlur();
        }}
        keyboardType={
          negative ? SIGNED_KEYPAD : whole ? "number-pad" : "decimal-pad"
        }
        maxLength={20}
        error={reading.kind === "ambiguous" ? common.whichNumber : problem}
      />
      {reading.kind === "ambiguous" && (
        <ChipRow wrap>
          {[reading.grouped, reading.decimal]
            .map(write)
            .filter((meant) => parseAmount(meant).kind === "amount")
            .map((meant) => (
              <Chip key={meant} label={meant} onPress={() => type(meant)} />
            ))}
        </ChipRow>
      )}
    </View>
  );
}

function writeAmount(value: number): string {
  const withCents = value.toFixed(2);
  return Number.isInteger(value) || Number(withCents) !== value
    ? String(value)
    : withCents;
}

/** Money in the company's currency, typed with a decimal comma or point. */
export function AmountField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactElement {
  return (
    <DecimalField
      {...props}
      unit={useSession().membership?.currency}
      write={writeAmount}
    />
  );
}

export function PercentField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactElement {
  return <DecimalField {...props} unit="%" write={String} />;
}

export function WholeNumberField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactElement {
  return <DecimalField {...props} whole write={String} />;
}
