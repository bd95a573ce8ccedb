/** Keeps a phrase such as `5 – 12 Jun` on one line. A no-break space alone does not hold after a dash. */
export function unbroken(phrase: string): string {
  return phrase.replaceAll(" ", "\u00a0").replaceAll("–", "–\u2060");
}
