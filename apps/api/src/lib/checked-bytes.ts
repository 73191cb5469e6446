import { createHash } from "node:crypto";
import { ApiError } from "@rollaway/contracts";

export interface IncomingBytes {
  chunks: AsyncIterable<Uint8Array>;
  /** A `Content-Digest` header, as in RFC 9530. */
  digest?: string;
}

function digestCheck(header: string): { update(chunk: Uint8Array): void; holds(): boolean } {
  const [, bits, claimed] = header.match(/\bsha-(256|512)=:([^:]*):/i) ?? [];
  if (claimed === undefined) throw new ApiError("bad_input", "Write Content-Digest as sha-256=:<base64>:.");
  const hash = createHash(`sha${bits}`);
  return { update: (chunk) => hash.update(chunk), holds: () => hash.digest().equals(Buffer.from(claimed, "base64")) };
}

/** Passes a part's bytes on, and throws before its end unless they are exactly what was promised. */
export async function* checkedBytes({ chunks, digest }: IncomingBytes, size: number): AsyncGenerator<Uint8Array> {
  const check = digest ? digestCheck(digest) : undefined;
  const wrongSize = `This part must have exactly ${size} bytes.`;
  let seen = 0;
  try {
    for await (const chunk of chunks) {
      seen += chunk.length;
      if (seen > size) break;
      check?.update(chunk);
      yield chunk;
    }
  } catch {
    throw new ApiError("bad_input", "The request was cut off.");
  }
  if (seen !== size) throw new ApiError(seen > size ? "too_large" : "bad_input", wrongSize);
  if (check && !check.holds()) throw new ApiError("bad_input", "This part was damaged on its way. Send it again.");
}
