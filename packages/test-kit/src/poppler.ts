import { spawnSync } from "node:child_process";

/** Outside CI, a test that reads a PDF back is skipped from that point if poppler is missing. */
export const lacksPoppler =
  !process.env.CI && Boolean(spawnSync("pdftotext", ["-v"]).error);
