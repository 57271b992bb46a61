import { CategoriesScreen } from "@/features/categories/CategoriesScreen";
import { HistoryScreen } from "@/features/history/HistoryScreen";
import { VersionPreviewScreen } from "@/features/history/VersionPreviewScreen";
import { ChangePinScreen } from "@/features/lock/ChangePinScreen";
import { ForgotPinScreen } from "@/features/lock/ForgotPinScreen";
import { LockScreen } from "@/features/lock/LockScreen";
import { SetupScreen } from "@/features/onboarding/SetupScreen";
import { WelcomeScreen } from "@/features/onboarding/WelcomeScreen";
import { LicensesScreen } from "@/features/settings/LicensesScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { TrashScreen } from "@/features/trash/TrashScreen";

import { Stack } from "./stack";

export { SettingsScreen as SettingsTab } from "@/features/settings/SettingsScreen";

export const settingsScreens = (
  <>
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="Trash" component={TrashScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="VersionPreview" component={VersionPreviewScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);

export const lockScreens = (
  <>
    <Stack.Screen name="Lock" component={LockScreen} />
    <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
  </>
);

export const onboardingScreens = (
  <>
    <Stack.Screen name="Onboarding" component={WelcomeScreen} />
    <Stack.Screen name="Setup" component={SetupScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
