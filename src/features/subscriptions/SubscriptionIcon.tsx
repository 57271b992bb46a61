import type { ReactNode } from "react";

import { EntryIcon } from "@/components/EntryIcon";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { LetterTile } from "@/ui/Tile";

import { useLinkedEntry } from "./useLinkedEntry";

interface SubscriptionIconProps {
  subscription: Subscription;
  size?: number;
}

export function SubscriptionIcon({ subscription, size }: SubscriptionIconProps): ReactNode {
  const login = useLinkedEntry(subscription.linkedEntryId);
  return login ? (
    <EntryIcon entry={login} size={size} />
  ) : (
    <LetterTile name={subscription.name} size={size} />
  );
}
