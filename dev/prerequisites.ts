import which from "which";

/** Its message is the one line that says what to do. */
export class SetupError extends Error {}

export function requireFfmpeg(): void {
  if (!["ffmpeg", "ffprobe"].every((program) => which.sync(program, { nothrow: true }))) {
    throw new SetupError(
      "ffmpeg isn't on your PATH. Install it, for example with `brew install ffmpeg` or `apt install ffmpeg`.",
    );
  }
}

export function findChromium(): string {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ["chromium", "chromium-browser", "google-chrome"];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new SetupError("Chromium isn't on your PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.");
  return path;
}

/** Runs a script's work, and ends with one line rather than a stack when the machine isn't set up for it. */
export async function explainSetupErrors(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    const { code, port } = error as { code?: string; port?: number };
    if (code === "EADDRINUSE")
      console.error(`Port ${port} is in use. Stop what uses it, or move Rollaway's ports with PORT.`);
    else console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
