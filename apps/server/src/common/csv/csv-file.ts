import { StreamableFile } from "@nestjs/common";
import { CSV_TYPE } from "@yacht-charter/protocol";
import type { ServerResponse } from "node:http";
import type { Readable } from "node:stream";
import { logger } from "../logger.ts";

/** A download, for a controller to return. The name must be plain ASCII. */
export function csvFile(fileName: string, csv: Readable): StreamableFile {
  return new StreamableFile(csv, {
    type: `${CSV_TYPE}; charset=utf-8`,
    disposition: `attachment; filename="${fileName}"`,
  }).setErrorHandler((error, response) => {
    logger.error({ err: error }, "A download failed");
    // Nest would end the reply normally, and half a file would pass for a whole one.
    (response as unknown as ServerResponse).destroy();
  });
}
