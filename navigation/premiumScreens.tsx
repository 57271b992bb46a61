import { PremiumScreen } from "@/features/premium/PremiumScreen";

import { SHEET_SCREEN_OPTIONS, Stack } from "./stack";

export const premiumScreens = (
  <Stack.Screen name="Premium" component={PremiumScreen} options={SHEET_SCREEN_OPTIONS} />
);
