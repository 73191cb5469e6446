/** The headers that make a browser save a reply as a file. `name` is plain ASCII. */
export function attachment(name: string, type: string): Record<string, string> {
  return { "Content-Type": type, "Content-Disposition": `attachment; filename="${name}"`, "Cache-Control": "no-store" };
}
