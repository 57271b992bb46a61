export type PickFileResult =
  | { status: "picked"; name: string; bytes: Uint8Array }
  | { status: "tooLarge" }
  | { status: "cancelled" };

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Files {
  /** Opens the system file picker. A file above `maxByteCount` is not read. No copy of the file remains. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  /** Opens the system share sheet for `file`. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Deletes the copies that an interrupted pick or share left behind. */
  deleteTemporaryFiles: () => void;
}
