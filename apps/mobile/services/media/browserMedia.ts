import type { CoreServices } from "..";
import { browserCamera } from "./browserCamera";
import { createBrowserFiles } from "./browserFiles";
import type { MediaServices } from "./mediaServices";

export function createBrowserMedia(_core: CoreServices): MediaServices {
  return { files: createBrowserFiles(), camera: browserCamera };
}
