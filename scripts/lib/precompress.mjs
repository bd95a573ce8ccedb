import { existsSync } from "node:fs";
import { readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

// These have a hash of their content in their name, so a copy that exists is never stale.
const WORTH_COMPRESSING = /[-.][0-9a-f]{32}\.(js|css|ttf)$/;

const COMPRESSORS = {
  br: (bytes) =>
    promisify(zlib.brotliCompress)(bytes, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 },
    }),
  // Browsers ask for Brotli only over HTTPS.
  gz: (bytes) => promisify(zlib.gzip)(bytes, { level: 9 }),
};

async function writeCopy(file, [extension, compress]) {
  const copy = `${file}.${extension}`;
  if (existsSync(copy)) return;
  await writeFile(`${copy}.partial`, await compress(await readFile(file)));
  await rename(`${copy}.partial`, copy);
}

/** Puts compressed copies beside the web app's large files, for the server to send as they are. */
export async function precompress(folder) {
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files
      .filter((file) => WORTH_COMPRESSING.test(file))
      .flatMap((file) =>
        Object.entries(COMPRESSORS).map((compressor) =>
          writeCopy(join(folder, file), compressor),
        ),
      ),
  );
}
