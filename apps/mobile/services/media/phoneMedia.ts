import type { CoreServices } from "..";
import type { MediaServices } from "./mediaServices";
import { phoneCamera } from "./phoneCamera";
import { createPhoneFiles } from "./phoneFiles";

export function createPhoneMedia({ newId }: CoreServices): MediaServices {
  return { files: createPhoneFiles(newId), camera: phoneCamera };
}
