import { Injectable, Module, type OnApplicationShutdown } from "@nestjs/common";
import { Piscina } from "piscina";
import { workerFile } from "../../paths.ts";
import { logger } from "../logger.ts";
import type { PdfDocument } from "./document.ts";

const IDLE_MS = 20_000;

/**
 * Draws PDFs in a thread, so that other requests never wait for one. The thread
 * starts when it is needed and ends when idle, and with it pdfkit's memory.
 */
@Injectable()
export class PdfPrinter implements OnApplicationShutdown {
  private readonly threads = new Piscina<PdfDocument, Uint8Array>({
    filename: workerFile("pdf"),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    // V8 lets garbage pile up in proportion to these.
    resourceLimits: {
      maxYoungGenerationSizeMb: 2,
      maxOldGenerationSizeMb: 256,
    },
  }).on("error", (error) => logger.error(error, "The PDF thread failed"));

  async print(document: PdfDocument): Promise<Buffer> {
    return Buffer.from(await this.threads.run(document));
  }

  onApplicationShutdown(): Promise<void> {
    return this.threads.destroy();
  }
}

@Module({ providers: [PdfPrinter], exports: [PdfPrinter] })
export class PdfModule {}
