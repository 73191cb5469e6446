import { type PassThrough, Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

export interface ZipEntry {
  name: string;
  content: Iterable<string | Buffer> | AsyncIterable<string | Buffer>;
  /** Defaults to true. Set it to false for content that is already compressed, such as video. */
  compress?: boolean;
}

/**
 * Pulls each entry only after the previous one has been consumed.
 * If `entries` or an entry's content fails, the stream is destroyed with `mapError(error)`.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>, mapError = (error: Error): Error => error): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let source: Readable | undefined;

  async function writeEntries(): Promise<void> {
    for await (const { name, content, compress = true } of entries) {
      source = Readable.from(content, { objectMode: false });
      if (output.destroyed) source.destroy();
      else zip.addReadStream(source, name, { compress });
      await finished(source);
    }
    zip.end();
  }

  function destroyOutput(error: Error): void {
    if (!output.destroyed) output.destroy(mapError(error));
  }

  output.once("close", () => source?.destroy());
  zip.on("error", destroyOutput);
  writeEntries().catch(destroyOutput);
  return output;
}
