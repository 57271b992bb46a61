import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files } from "@/services/files";

const outgoingDirectory = new Directory(Paths.cache, "outgoing");

function deleteTemporaryFiles(): void {
  if (outgoingDirectory.exists) outgoingDirectory.delete();
}

export const files: Files = {
  async pickFile(maxByteCount) {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return { status: "cancelled" };
    const file = new File(asset.uri);
    try {
      if ((asset.size ?? file.size) > maxByteCount) return { status: "tooLarge" };
      return { status: "picked", name: asset.name, bytes: await file.bytes() };
    } finally {
      // iOS hands over a copy. Android hands over the user's original, which must stay.
      if (Platform.OS === "ios") file.delete();
    }
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(outgoingDirectory, name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      deleteTemporaryFiles();
    }
  },
  deleteTemporaryFiles,
};
