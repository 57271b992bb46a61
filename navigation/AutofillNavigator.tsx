import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

import { AutofillPickerScreen } from "@/features/autofill/AutofillPickerScreen";
import { usePicker } from "@/features/autofill/pickerContext";
import { useServices } from "@/hooks/appContext";
import { useTheme } from "@/ui/theme";

import { premiumScreens } from "./premiumScreens";
import { Stack } from "./stack";

/** Includes the Premium screen, so that upgrading does not leave the picker and lose a password to be saved. */
export function AutofillNavigator(): ReactNode {
  const { autofill } = useServices();
  const { closePicker } = usePicker();
  const { colors } = useTheme();
  const navigationRef = useNavigationContainerRef();

  useEffect(
    () =>
      autofill.interceptBackButton(() =>
        navigationRef.canGoBack() ? navigationRef.goBack() : closePicker(),
      ),
    [autofill, closePicker, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="AutofillPicker" component={AutofillPickerScreen} />
        {premiumScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
