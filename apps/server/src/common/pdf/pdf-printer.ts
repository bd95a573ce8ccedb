import { Injectable, Module, type OnApplicationShutdown } from "@nestjs/common";
import { sumBy } from "es-toolkit";
import { Piscina } from "piscina";
import { workerFile } from "../../paths.ts";
import { logger } from "../logger.ts";
import type { PdfDocument } from "./document.ts";

const IDLE_MS = 20_000;
/** About three pages. */
const MANY_ROWS = 120;

/** The thread starts when it is needed and ends when idle, and with it pdfkit's memory. */
const oneThread = (): Piscina<PdfDocument, Uint8Array> =>
  new Piscina<PdfDocument, Uint8Array>({
    filename: workerFile("pdf"),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    // V8 lets garbage pile up in proportion to these.
    resourceLimits: {
      maxYoungGenerationSizeMb: 2,
      maxOldGenerationSizeMb: 256,
    },
  }).on("error", (err) => logger.error({ err }, "The PDF thread failed"));

const isLong = ({ blocks }: PdfDocument): boolean =>
  sumBy(blocks, (block) => (block.type === "table" ? block.rows.length : 0)) >
  MANY_ROWS;

/** Draws PDFs in threads, so that other requests never wait for one, nor an invoice for a long statement. */
@Injectable()
export class PdfPrinter implements OnApplicationShutdown {
  private readonly forShort = oneThread();
  private readonly forLong = oneThread();

  async print(document: PdfDocument): Promise<Buffer> {
    const thread = isLong(document) ? this.forLong : this.forShort;
    return Buffer.from(await thread.run(document));
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.forShort.destroy(), this.forLong.destroy()]);
  }
}

@Module({ providers: [PdfPrinter], exports: [PdfPrinter] })
export class PdfModule {}
