import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files, OutgoingFile, PickFileResult, SaveFileResult } from "@/services/files";

/** How long an Android app that received a shared file has to read it, for example in a queued upload. */
const SHARED_COPY_LIFETIME_MS = 24 * 60 * 60 * 1000;

function getOutgoingDirectory(): Directory {
  return new Directory(Paths.cache, "outgoing");
}

function listChildren(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return { status: "cancelled" };
  const file = new File(asset.uri);
  try {
    if ((asset.size ?? file.size) > maxByteCount) return { status: "tooLarge" };
    const bytes = await file.bytes();
    // An Android document provider need not report a size.
    return bytes.length > maxByteCount
      ? { status: "tooLarge" }
      : { status: "picked", name: asset.name, bytes };
  } finally {
    // iOS hands over a copy. Android hands over the user's original, which must stay.
    if (Platform.OS === "ios") file.delete();
  }
}

async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  // The directory's name is its creation time, and a later share cannot overwrite this copy.
  const directory = new Directory(getOutgoingDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // iOS resolves after the receiver has the file. Android resolves when the chooser returns, and the
    // receiver can open the file later.
    if (Platform.OS === "ios") directory.delete();
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") return null;
    throw error;
  }
}

async function savePlaintextFile(outgoingFile: OutgoingFile): Promise<SaveFileResult> {
  if (Platform.OS === "ios") {
    await shareFile(outgoingFile);
    return "shared";
  }
  const directory = await pickDirectory();
  if (!directory) return "cancelled";
  const file = directory.createFile(outgoingFile.name, outgoingFile.mimeType);
  try {
    file.write(outgoingFile.bytes);
  } catch (error) {
    // A truncated file would pass for a complete one.
    file.delete();
    throw error;
  }
  return "saved";
}

function deleteTemporaryFiles(): void {
  for (const directory of listChildren(getOutgoingDirectory())) {
    const ageMs = Math.abs(Date.now() - Number(directory.name));
    const mayBeInUse = Platform.OS === "android" && ageMs < SHARED_COPY_LIFETIME_MS;
    if (!mayBeInUse) directory.delete();
  }
  if (Platform.OS !== "ios") return;
  // The iOS picker copies the chosen file to tmp/<bundle identifier>-Inbox.
  for (const inbox of listChildren(new Directory(Paths.document.parentDirectory, "tmp"))) {
    if (inbox instanceof Directory && inbox.name.endsWith("-Inbox")) {
      for (const copy of inbox.list()) copy.delete();
    }
  }
}

export const files: Files = { pickFile, shareFile, savePlaintextFile, deleteTemporaryFiles };
