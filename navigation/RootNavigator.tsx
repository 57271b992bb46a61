import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useTheme } from "@/ui/theme";

import { autofillScreens } from "./autofillScreens";
import { backupScreens } from "./backupScreens";
import { entryScreens } from "./entryScreens";
import { importScreens } from "./importScreens";
import { premiumScreens } from "./premiumScreens";
import { securityScreens } from "./securityScreens";
import { lockScreens, onboardingScreens, settingsScreens } from "./settingsScreens";
import { Stack } from "./stack";
import { subscriptionScreens } from "./subscriptionScreens";
import { lockedRecoveryScreens, syncScreens } from "./syncScreens";
import { TabNavigator } from "./TabNavigator";

const unlockedScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {entryScreens}
    {subscriptionScreens}
    {securityScreens}
    {settingsScreens}
    {importScreens}
    {backupScreens}
    {syncScreens}
    {autofillScreens}
    {premiumScreens}
  </>
);

export function RootNavigator(): ReactNode {
  const { session, routeRequests } = useStores();
  const status = useStore(session, (state) => state.status);
  const hasRouteRequests = useStore(routeRequests, (state) => state.requests.length > 0);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { colorScheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colorScheme, colors],
  );

  useEffect(() => {
    if (!isReady || status !== "unlocked" || !hasRouteRequests) return;
    for (const { name, params } of routeRequests.takeRequests()) {
      // The tabs are always at the bottom of the stack, so they are returned to instead of pushed.
      navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
    }
  }, [isReady, status, hasRouteRequests, routeRequests, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === "unlocked" && unlockedScreens}
        {status === "onboarding" && onboardingScreens}
        {status !== "unlocked" && status !== "onboarding" && (
          <>
            {lockScreens}
            {lockedRecoveryScreens}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
