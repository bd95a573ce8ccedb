import anyAscii from "any-ascii";
import { fonts } from "./fonts.ts";

const MAX_LINES = 10;
const PLAIN = /^[ -~]*$/;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

export const RESPELLED_NOTE =
  "Text in «angle quotes» is spelt in Latin letters, because this document's font lacks its script.";

const inFont = (character: string): boolean =>
  fonts.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

const inLatin = (character: string): string =>
  anyAscii(character) || (/\p{L}/u.test(character) ? "?" : "");

/** Text as the font can draw it. `respelled` says that some had to be put into Latin letters. */
export function printable(text: string): { text: string; respelled: boolean } {
  if (PLAIN.test(text)) return { text, respelled: false };
  const lines = text
    .normalize("NFC")
    .split(/[\r\n]+/)
    .map((line) => line.replace(/[^\S\u00a0]+/g, " ").replace(INVISIBLE, ""));
  // However an address is broken up, it stays far shorter than a page.
  const kept = [
    ...lines.slice(0, MAX_LINES - 1),
    lines.slice(MAX_LINES - 1).join(", "),
  ]
    .join("\n")
    .trim();
  const missing = [...new Set(kept)].filter(
    (character) => character !== "\n" && !inFont(character),
  );
  if (missing.length === 0) return { text: kept, respelled: false };

  // No missing character is ASCII, so none has a meaning in a pattern.
  const word = `[${missing.join("")}]+`;
  return {
    text: kept.replace(
      new RegExp(`${word}( ${word})*`, "gu"),
      (run) => `«${[...run].map(inLatin).join("")}»`,
    ),
    respelled: true,
  };
}
