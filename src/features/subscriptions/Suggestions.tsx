import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { EntryIcon } from "@/components/EntryIcon";
import { listSuggestions, type Suggestion } from "@/domain/subscriptions/suggestions";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { useToast } from "@/ui/toast";
import { SPACING } from "@/ui/tokens";

import { useAddSubscription } from "./useAddSubscription";

const COLLAPSED_ROW_COUNT = 4;

function useSuggestions(): Suggestion[] {
  const { suggestions, vault } = useStores();
  // Deferred, because the first pass parses the URLs of every login and must not delay the tab.
  const vaultState = useDeferredValue(useStore(vault), vault.getInitialState());
  const dismissedNames = useStore(suggestions, (state) => state.dismissedServiceNames);
  return useMemo(
    () =>
      dismissedNames ? listSuggestions(vaultState.entries, vaultState.subscriptions, dismissedNames) : [],
    [vaultState, dismissedNames],
  );
}

function SuggestionRow({ suggestion: { serviceName, login } }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const { suggestions } = useStores();
  const { showToast } = useToast();
  const addSubscription = useAddSubscription();
  const [restoreSuggestion] = useAsyncAction(() => suggestions.restoreSuggestion(serviceName));
  const [dismissSuggestion] = useAsyncAction(async () => {
    await suggestions.dismissSuggestion(serviceName);
    showToast(t("subscriptions.suggestions.dismissed", { name: serviceName }), {
      label: t("common.undo"),
      onPress: restoreSuggestion,
    });
  });
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon={PlusIcon}
        label={t("subscriptions.suggestions.add", { name: serviceName })}
        onPress={() => addSubscription(login.id)}
      />
      <IconButton
        variant="plain"
        icon={XIcon}
        color="secondaryText"
        label={t("subscriptions.suggestions.dismiss", { name: serviceName })}
        onPress={dismissSuggestion}
      />
    </View>
  );
  return (
    <ListRow
      isTruncated
      title={serviceName}
      subtitle={login.username}
      leading={<EntryIcon entry={login} />}
      value={buttons}
    />
  );
}

export function Suggestions(): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = suggestions.length - visibleSuggestions.length;
  if (suggestions.length === 0) return null;
  return (
    <Section label={t("subscriptions.suggestions.title")} footnote={t("subscriptions.suggestions.footnote")}>
      {visibleSuggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.serviceName} suggestion={suggestion} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={t("subscriptions.suggestions.showMore", { count: hiddenCount })}
          titleColor="accent"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", marginRight: -SPACING.md } });
