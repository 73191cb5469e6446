import type { ComponentType } from "react";

export interface DeviceFile {
  /** Players can open it. It may differ on the next run, so never store it. */
  uri: string;
  size: number;
  /** Loads only the bytes from `start` up to `end`, or to the file's end if that comes first. */
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
}

interface DraftFile {
  write(bytes: Uint8Array<ArrayBuffer>, position: number): Promise<void>;
  /** Gives the finished temporary file's uri. */
  close(): Promise<string>;
}

/**
 * Recordings on the device. A temporary file has a uri, and the system may clear it away. A kept file has a name, which
 * starts with its owner's account id and a slash, and lasts until it is removed or they sign out.
 */
export interface DeviceFiles {
  open(uri: string): Promise<DeviceFile>;
  draft(kind: { fileExtension: string; mimeType: string }): Promise<DraftFile>;
  discard(uri: string): Promise<void>;
  /** The temporary file is gone afterwards. */
  keep(uri: string, name: string): Promise<void>;
  find(name: string): Promise<DeviceFile | undefined>;
  /** A name that ends with a slash stands for all that start with it. */
  remove(name: string): Promise<void>;
}

export interface Recording {
  /** A temporary file's uri, once it is stopped or reaches the length limit. */
  finished: Promise<string>;
  stop(): void;
}

export interface Recorder {
  start(): Recording;
}

export interface ViewfinderProps {
  facing: "back" | "front";
  onReady(recorder: Recorder): void;
  onFailure(): void;
}

export type CameraAccess = "granted" | "cameraDenied" | "microphoneDenied" | "unavailable";

export interface Camera {
  /** Asks the user where they haven't answered yet, and with `mayAskAgain` where the system lets a "no" be reopened. */
  access(mayAskAgain: boolean): Promise<CameraAccess>;
  /** Missing in a browser, where a page can't open the settings. */
  openSettings?(): Promise<void>;
  /** A temporary file's uri, or undefined if the user chose nothing. It needs no permission. */
  pickFromLibrary(): Promise<string | undefined>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Enough for sharp 1080p, and 3 minutes of it are well within the size limit. */
export const RECORDING_BITS_A_SECOND = 8_000_000;

export interface MediaServices {
  files: DeviceFiles;
  camera: Camera;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}
