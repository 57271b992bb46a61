import CopyIcon from "lucide-react-native/icons/copy";
import PencilIcon from "lucide-react-native/icons/pencil";
import StarIcon from "lucide-react-native/icons/star";
import StarOffIcon from "lucide-react-native/icons/star-off";
import TrashIcon from "lucide-react-native/icons/trash";
import UserIcon from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCopySecret } from "@/hooks/useCopySecret";
import { useMoveToTrash } from "@/hooks/useMoveToTrash";
import type { RowAction } from "@/ui/SwipeableRow";

interface EntryActions {
  /** Null when there is nothing to copy. */
  copyUsername: RowAction | null;
  copyPassword: RowAction | null;
  toggleFavorite: RowAction;
  editEntry: RowAction;
  deleteEntry: RowAction;
}

/** The actions that the swipe buttons, the row menu and the detail screen share. */
export function useEntryActions(entry: Entry): EntryActions {
  const { t } = useTranslation();
  const { vault } = useStores();
  const navigation = useAppNavigation();
  const copySecret = useCopySecret();
  const moveToTrash = useMoveToTrash();
  const [toggleFavorite] = useAsyncAction(() => vault.updateItems([entry.id], { favorite: !entry.favorite }));

  function createCopyAction(name: "username" | "password", icon: RowAction["icon"]): RowAction | null {
    if (entry[name] === "") return null;
    return {
      label: t(`entries.actions.copy.${name}`),
      icon,
      onPress: () => copySecret(t(`entries.fields.${name}`), entry[name]),
    };
  }

  return {
    copyUsername: createCopyAction("username", UserIcon),
    copyPassword: createCopyAction("password", CopyIcon),
    toggleFavorite: {
      label: t(entry.favorite ? "entries.actions.removeFavorite" : "entries.actions.addFavorite"),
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
