import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

export const HIDDEN_TAB_BAR_STYLE = { display: "none" } as const;

/** Hides the tab bar on the enclosing tab while the calling component is mounted. */
export function useHiddenTabBar(): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR_STYLE });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}
