import anyAscii from "any-ascii";
import { fonts } from "./fonts.ts";

const MAX_LINES = 10;
const MAX_RESPELLED_LENGTH = 800;
const LONG_WORD = /\S{48}(?=\S)/gu;
const ZERO_WIDTH_SPACE = "\u200b";
const PLAIN = /^[ -~]*$/;
const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

export const RESPELLED_NOTE =
  "Text in «angle quotes» is spelt in Latin letters, because this document's font lacks its script.";

const inFont = (character: string): boolean =>
  fonts.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** An emoji's name is no spelling, so it is only marked. */
const inLatin = (character: string): string =>
  /\p{S}/u.test(character)
    ? "?"
    : anyAscii(character) || (/\p{L}/u.test(character) ? "?" : "");

/** Text as the font can draw it. `respelled` says that some had to be put into Latin letters. */
export function printable(typed: string): { text: string; respelled: boolean } {
  const plain = PLAIN.test(typed);
  const tidy = plain ? typed : tidied(typed);
  const text = plain ? tidy : respelled(tidy);
  return {
    // pdfkit's search for where to cut a word takes the square of the word's length.
    text: text.replace(LONG_WORD, `$&${ZERO_WIDTH_SPACE}`),
    respelled: text !== tidy,
  };
}

/** However an address is broken up, it stays shorter than a page. */
function tidied(text: string): string {
  const lines = text
    .normalize("NFC")
    .split(/[\r\n]+/)
    .map((line) => line.replace(/[^\S\u00a0]+/g, " ").replace(INVISIBLE, ""));
  return [
    ...lines.slice(0, MAX_LINES - 1),
    lines.slice(MAX_LINES - 1).join(", "),
  ]
    .join("\n")
    .trim();
}

function respelled(text: string): string {
  const missing = [...new Set(text)].filter(
    (character) => character !== "\n" && !inFont(character),
  );
  if (missing.length === 0) return text;
  // No missing character is ASCII, so none has a meaning in a pattern.
  const word = `[${missing.join("")}]+`;
  const latin = text.replace(
    new RegExp(`${word}( ${word})*`, "gu"),
    (run) => `«${[...run].map(inLatin).join("")}»`,
  );
  return latin.length > MAX_RESPELLED_LENGTH
    ? `${latin.slice(0, MAX_RESPELLED_LENGTH)}…`
    : latin;
}
