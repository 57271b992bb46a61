import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import IdCardIcon from "lucide-react-native/icons/id-card";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import WifiIcon from "lucide-react-native/icons/wifi";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Entry, EntryType } from "@/domain/entries/entry";
import { findIconHost } from "@/domain/entries/siteIcon";
import { useStores } from "@/hooks/appContext";
import { IconTile, LetterTile, Tile } from "@/ui/Tile";
import { PAGE_COLORS } from "@/ui/tokens";

export const TEMPLATE_ICONS: Record<EntryType, LucideIcon> = {
  login: KeyRoundIcon,
  card: CreditCardIcon,
  wifi: WifiIcon,
  note: StickyNoteIcon,
  identity: IdCardIcon,
};

interface EntryIconProps {
  entry: Entry;
  size?: number;
}

function useSiteIconUri(urls: string[]): string | null {
  const { siteIcons } = useStores();
  const host = useMemo(() => findIconHost(urls), [urls]);
  useEffect(() => (host ? siteIcons.watchHost(host) : undefined), [siteIcons, host]);
  return useStore(siteIcons, ({ iconsByHost }) => host && (iconsByHost.get(host)?.dataUri ?? null));
}

function LoginIcon({ entry, size }: EntryIconProps): ReactNode {
  const uri = useSiteIconUri(entry.urls);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  if (!uri || uri === undecodableUri) return <LetterTile name={entry.title} size={size} />;
  return (
    <Tile size={size}>
      <View style={styles.background}>
        {/* The default cache policy would write the decrypted icon to disk. */}
        <Image
          source={{ uri }}
          cachePolicy="none"
          recyclingKey={entry.id}
          contentFit="contain"
          style={styles.image}
          onError={() => setUndecodableUri(uri)}
        />
      </View>
    </Tile>
  );
}

/** A login's website icon or first letter, or the icon of any other template. */
export function EntryIcon({ entry, size }: EntryIconProps): ReactNode {
  if (entry.type === "login") return <LoginIcon entry={entry} size={size} />;
  return <IconTile icon={TEMPLATE_ICONS[entry.type]} size={size} />;
}

const styles = StyleSheet.create({
  // Light in both themes, because many icons are dark shapes on a transparent background.
  background: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: PAGE_COLORS.light.fill,
  },
  image: { width: "67%", height: "67%" },
});
