import { type ExecFileException, execFile } from "node:child_process";
import { constants, setPriority } from "node:os";
import { Outage } from "./outage";

// An upload may be a playlist that names other files or addresses. Only containers that hold their own media are opened.
const INPUT_GUARDS = [
  ["-protocol_whitelist", "file"],
  ["-format_whitelist", "mov,matroska,ogg,wav"],
  ["-max_pixels", String(8192 * 4352)],
].flat();

const DEFAULT_TIME_LIMIT_MS = 60_000;
const MAX_OUTPUT_BYTES = 32 * 2 ** 20;
/** ffmpeg's exit status when a signal asked it to stop. */
const INTERRUPTED = 255;

/** The file's own fault, so trying again won't help. Its message is ffmpeg's, and is not for users or logs. */
export class UnreadableMedia extends Error {
  readonly timedOut: boolean;

  constructor(complaints: string, timedOut = false) {
    super(complaints);
    this.timedOut = timedOut;
  }
}

interface Printed {
  output: string;
  /** Errors that it carried on after. */
  complaints: string;
}

function faultOf(error: ExecFileException | null, complaints: string): Error | undefined {
  // Some releases exit with 0 when the disk fills as they close a file.
  if (/No space left on device|quota exceeded/.test(complaints)) return new Outage("The media disk is full.");
  if (!error) return undefined;
  if (error.killed || error.code === "ERR_CHILD_PROCESS_STDIO_MAXBUFFER") return new UnreadableMedia("", true);
  const gaveUp = typeof error.code === "number" && error.code !== INTERRUPTED;
  if (gaveUp || error.signal === "SIGSEGV" || error.signal === "SIGABRT") return new UnreadableMedia(complaints);
  return new Outage(`ffmpeg didn't run to its end: ${error.signal ?? error.code}`);
}

function run(program: string, input: string, args: string[], timeout: number): Promise<Printed> {
  return new Promise((resolve, reject) => {
    const { pid } = execFile(
      program,
      ["-v", "error", ...INPUT_GUARDS, "-i", `file:${input}`, ...args],
      { timeout, killSignal: "SIGKILL", maxBuffer: MAX_OUTPUT_BYTES },
      (error, output, complaints) => {
        const fault = faultOf(error, complaints);
        if (fault) reject(fault);
        else resolve({ output, complaints });
      },
    );
    // Coaches' taps come before conversions.
    if (pid) setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  });
}

/** Runs ffmpeg on one untrusted file. `args` are the outputs with their options. */
export function ffmpeg(input: string, args: string[], timeLimitMs = DEFAULT_TIME_LIMIT_MS): Promise<Printed> {
  return run("ffmpeg", input, ["-nostdin", "-y", ...args], timeLimitMs);
}

/** What ffprobe says of one untrusted file, as JSON. */
export async function ffprobe<Report>(input: string, args: string[]): Promise<Report & Pick<Printed, "complaints">> {
  const { output, complaints } = await run("ffprobe", input, ["-of", "json=compact=1", ...args], DEFAULT_TIME_LIMIT_MS);
  return { ...JSON.parse(output), complaints };
}
