import { getDocumentAsync } from "expo-document-picker";

import type { Files, OutgoingFile } from "@/services/files";

function downloadFile({ name, mimeType, bytes }: OutgoingFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: Files = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return { status: "cancelled" };
    if (file.size > maxByteCount) return { status: "tooLarge" };
    return { status: "picked", name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  shareFile: async (file) => downloadFile(file),
  async savePlaintextFile(file) {
    downloadFile(file);
    return "saved";
  },
  deleteTemporaryFiles: () => undefined,
};
