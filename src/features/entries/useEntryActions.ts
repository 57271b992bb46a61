import CopyIcon from "lucide-react-native/icons/copy";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import PencilIcon from "lucide-react-native/icons/pencil";
import StarIcon from "lucide-react-native/icons/star";
import StarOffIcon from "lucide-react-native/icons/star-off";
import TimerIcon from "lucide-react-native/icons/timer";
import TrashIcon from "lucide-react-native/icons/trash";
import UserIcon from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { getClipboardValue } from "@/domain/entries/entryFields";
import { generateTotpCode } from "@/domain/totp/totpCode";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCopySecret } from "@/hooks/useCopySecret";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import type { RowAction } from "@/ui/SwipeableRow";
import { useToast } from "@/ui/toast";

type CopiedFieldName = "username" | "password" | "cardNumber" | "securityCode";

interface EntryActions {
  /** One for each value that a sign-in or payment form asks for and that the entry has. */
  copyActions: RowAction[];
  /** Copies the password or the card number. Null when the entry has neither. */
  copyMainSecret: RowAction | null;
  toggleFavorite: RowAction;
  editEntry: RowAction;
  deleteEntry: RowAction;
}

/** The actions that the swipe buttons, the row menu and the detail screen share. */
export function useEntryActions(entry: Entry): EntryActions {
  const { t } = useTranslation();
  const { vault } = useStores();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const copySecret = useCopySecret();
  const moveToTrash = useMoveToTrash();
  const [toggleFavorite] = useAsyncAction(() => vault.updateItems([entry.id], { favorite: !entry.favorite }));

  function createCopyAction(name: CopiedFieldName, icon: RowAction["icon"]): RowAction | null {
    const value = getClipboardValue(entry, name);
    if (value === "") return null;
    return {
      label: t(`entries.actions.copy.${name}`),
      caption: t("common.copy"),
      icon,
      onPress: () => copySecret(t(`entries.fields.${name}`), value),
    };
  }

  function copyTotpCode(): void {
    const code = generateTotpCode(entry, Date.now());
    if (code) copySecret(t("entries.fields.totp"), code);
    else showToast(t("totp.unavailable"));
  }

  const copyPassword = createCopyAction("password", CopyIcon);
  const copyCardNumber = createCopyAction("cardNumber", CopyIcon);
  const copyActions = [
    createCopyAction("username", UserIcon),
    copyPassword,
    entry.totpSecret
      ? { label: t("entries.actions.copy.totp"), icon: TimerIcon, onPress: copyTotpCode }
      : null,
    copyCardNumber,
    createCopyAction("securityCode", CreditCardIcon),
  ];

  return {
    copyActions: copyActions.filter((action) => action !== null),
    copyMainSecret: copyPassword ?? copyCardNumber,
    toggleFavorite: {
      label: t(entry.favorite ? "entries.actions.removeFavorite" : "entries.actions.addFavorite"),
      caption: t("entries.fields.favorite"),
      icon: entry.favorite ? StarOffIcon : StarIcon,
      tone: "accent",
      onPress: toggleFavorite,
    },
    editEntry: {
      label: t("common.edit"),
      icon: PencilIcon,
      onPress: () => navigation.navigate("EntryEditor", { entryId: entry.id }),
    },
    deleteEntry: {
      label: t("common.delete"),
      icon: TrashIcon,
      tone: "danger",
      onPress: () => moveToTrash([entry]),
    },
  };
}
