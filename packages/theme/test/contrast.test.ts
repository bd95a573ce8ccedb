import { describe, expect, test } from "vitest";
import { hex } from "wcag-contrast";
import { dark, light } from "../src/index.ts";

describe.each([
  ["light", light],
  ["dark", dark],
])("the %s palette", (_, colors) => {
  const surfaces = [colors.page, colors.card, colors.chrome, colors.sunken];
  const tones = Object.values(colors.tones);
  const inks = [
    colors.text,
    colors.muted,
    colors.accent,
    ...tones.map((tone) => tone.text),
  ];
  const pairs = [
    ...inks.flatMap((ink) => surfaces.map((surface) => [ink, surface])),
    ...[...tones, ...Object.values(colors.bars)].map(({ text, fill }) => [
      text,
      fill,
    ]),
    ...tones.map(({ fill }) => [colors.accent, fill]),
    [colors.onAccent, colors.accent],
    [colors.onAccent, colors.text],
    [colors.onHero, colors.hero],
  ];

  test("gives all text a contrast of 4.5 or more", () => {
    expect(pairs.filter(([ink, ground]) => hex(ink, ground) < 4.5)).toEqual([]);
  });
});
