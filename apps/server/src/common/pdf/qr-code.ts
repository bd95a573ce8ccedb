import { correction, generate, mode } from "lean-qr";

const QUIET_MODULES = 4;

/** Draws a QR code at error correction level M, on a white square that includes its quiet zone. */
export function drawQrCode(
  pdf: PDFKit.PDFDocument,
  payload: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const code = generate(mode.bytes(Buffer.from(payload)), {
    minCorrectionLevel: correction.M,
    maxCorrectionLevel: correction.M,
  });
  const count = code.size;
  const modules: string[] = [];
  for (let row = 0; row < count; row++)
    for (let column = 0; column < count; column++)
      if (code.get(column, row)) modules.push(`${column} ${row} 1 1 re`);

  pdf.roundedRect(x, y, size, size, 4).fill("white");
  pdf
    .save()
    .translate(x, y)
    .scale(size / (count + 2 * QUIET_MODULES))
    .translate(QUIET_MODULES, QUIET_MODULES)
    .fillColor("black")
    .addContent(modules.join("\n"))
    .fill()
    .restore();
}
