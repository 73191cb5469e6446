/** The headers that make a browser save a reply as a file. `fileName` must be ASCII without quotes. */
export function buildAttachmentHeaders(fileName: string, contentType: string): Record<string, string> {
  return {
    "Content-Type": contentType,
    "Content-Disposition": `attachment; filename="${fileName}"`,
    "Cache-Control": "no-store",
  };
}
