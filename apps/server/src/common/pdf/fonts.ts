import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font, type GlyphRun } from "fontkit";
import { LRUCache } from "lru-cache";

const ENDS_AN_AMOUNT = /\d\.\d\d\s?$/;

/** Shaping is most of a PDF's cost, and most words recur, so they are kept between documents. */
function loadInter(weight: string): Font {
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  );
  const font = create(readFileSync(path)) as Font;
  const shape = font.layout.bind(font);
  const shaped = new LRUCache<string, GlyphRun>({
    max: 2000,
    // Inter's contextual alternates would redraw what people typed, such as 2x3 and ->.
    memoMethod: (word) =>
      shape(word, { calt: false, tnum: ENDS_AN_AMOUNT.test(word) }),
  });
  font.layout = (word: string) => {
    const run = shaped.memo(word);
    // pdfkit scales positions in place, so it gets a copy of them.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.assign(Object.create(run) as GlyphRun, { positions });
  };
  return font;
}

export const fonts = {
  regular: loadInter("400Regular"),
  bold: loadInter("600SemiBold"),
};
