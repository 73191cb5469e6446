export function UploadQueue(): null {
  return null;
}
