export type PickFileResult =
  | { status: "picked"; name: string; bytes: Uint8Array }
  | { status: "tooLarge" }
  | { status: "cancelled" };

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** "shared" means that the share sheet closed, which does not say whether the user kept the file. */
export type SaveFileResult = "saved" | "shared" | "cancelled";

export interface Files {
  /** Opens the system file picker. A file above `maxByteCount` is not read. No copy of the file remains. */
  pickFile: (maxByteCount: number) => Promise<PickFileResult>;
  /** Opens the system share sheet for an encrypted `file`. Android keeps a copy in the cache for a day. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Lets the user choose where `file` goes. No copy of the file remains. */
  savePlaintextFile: (file: OutgoingFile) => Promise<SaveFileResult>;
  /** Deletes the copies that earlier picks and shares left behind. */
  deleteTemporaryFiles: () => void;
}
