import type { Files, OutgoingFile } from "@/services/files";

export interface FakeFiles extends Files {
  /** What the user picks next. Null cancels the picker. */
  fileToPick: { name: string; bytes: Uint8Array } | null;
  sharedFiles: OutgoingFile[];
  savedFiles: OutgoingFile[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    fileToPick: null,
    sharedFiles: [],
    savedFiles: [],
    async pickFile(maxByteCount) {
      if (!files.fileToPick) return { status: "cancelled" };
      return files.fileToPick.bytes.length > maxByteCount
        ? { status: "tooLarge" }
        : { status: "picked", ...files.fileToPick };
    },
    shareFile: async (file) => void files.sharedFiles.push(file),
    async savePlaintextFile(file) {
      files.savedFiles.push(file);
      return "saved";
    },
    deleteTemporaryFiles: () => undefined,
  };
  return files;
}
