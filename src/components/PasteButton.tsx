import ClipboardPasteIcon from "lucide-react-native/icons/clipboard-paste";
import type { ReactNode } from "react";

import { useServices } from "@/hooks/appContext";
import { ignoreError } from "@/stores/store";
import { IconButton } from "@/ui/IconButton";

/** Does nothing when the clipboard is empty or the user refuses access to it. */
export function PasteButton({
  label,
  onPaste,
}: {
  label: string;
  onPaste: (text: string) => void;
}): ReactNode {
  const { clipboard } = useServices();

  async function pasteText(): Promise<void> {
    const text = (await clipboard.readText()).trim();
    if (text) onPaste(text);
  }

  return (
    <IconButton
      variant="plain"
      icon={ClipboardPasteIcon}
      label={label}
      onPress={() => void pasteText().catch(ignoreError)}
    />
  );
}
