import { lacksPoppler } from "@yacht-charter/test-kit/poppler";
import { execFileSync } from "node:child_process";
import jsQR from "jsqr";
import { TestRunner } from "vitest";

function poppler(tool: string, options: string[], pdf: Uint8Array) {
  if (lacksPoppler) TestRunner.getCurrentTest().context.skip();
  return execFileSync(tool, options, {
    input: pdf,
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** Each page's text as a reader would copy it, line by line, with runs of spaces closed up. */
export function pdfPages(pdf: Uint8Array) {
  return poppler("pdftotext", ["-layout", "-", "-"], pdf)
    .toString()
    .replace(/ +/g, " ")
    .split("\f")
    .slice(0, -1);
}

export const pdfText = (pdf: Uint8Array) => pdfPages(pdf).join("\n");

/** What a camera would read off the first page, if it has a QR code. */
export function pdfQrCode(pdf: Uint8Array) {
  const image = poppler(
    "pdftoppm",
    ["-gray", "-r", "150", "-l", "1", "-"],
    pdf,
  );
  const [width, height] = image
    .toString("latin1", 3, 20)
    .split(/\s/, 2)
    .map(Number);
  const gray = image.subarray(-width * height);
  const rgba = new Uint8ClampedArray(gray.length * 4);
  for (let index = 0; index < rgba.length; index++)
    rgba[index] = gray[index >> 2];
  return jsQR(rgba, width, height, { inversionAttempts: "dontInvert" })?.data;
}
