import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { ApiError } from "@rollaway/contracts";
import { SetupError } from "./prerequisites";

/** Resolves `path` against the directory in which npm was run. */
export async function readInputFile(path: string): Promise<Buffer<ArrayBuffer>> {
  try {
    return Buffer.from(await readFile(resolve(process.env.INIT_CWD ?? "", path)));
  } catch (error) {
    throw new SetupError((error as Error).message);
  }
}

/** Rethrows an importer's `ApiError` as a `SetupError` with one line per issue. */
export function rethrowAsSetupError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const lines = (error.issues ?? []).map(({ path, message, choices }) =>
    Array.isArray(choices) ? `${message} (${path}=${choices.map(({ value }) => value).join("|")})` : message,
  );
  throw new SetupError(lines.length > 0 ? ["Nothing was saved.", ...lines].join("\n") : error.message);
}
