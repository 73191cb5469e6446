import { type PassThrough, Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { ZipFile } from "yazl";

export interface ZipEntry {
  name: string;
  content: Iterable<string | Buffer> | AsyncIterable<string | Buffer>;
  /** For content that wouldn't shrink, such as video. */
  stored?: boolean;
}

/** Asks for each entry only once the reader has taken the one before. A failure ends the stream with an error. */
export function zipStream(entries: AsyncIterable<ZipEntry>, report = (error: Error): Error => error): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let source: Readable | undefined;

  async function pump(): Promise<void> {
    for await (const { name, content, stored } of entries) {
      source = Readable.from(content, { objectMode: false });
      if (output.destroyed) source.destroy();
      else zip.addReadStream(source, name, { compress: !stored });
      await finished(source);
    }
    zip.end();
  }

  function fail(error: Error): void {
    if (!output.destroyed) output.destroy(report(error));
  }

  output.once("close", () => source?.destroy());
  zip.on("error", fail);
  pump().catch(fail);
  return output;
}
