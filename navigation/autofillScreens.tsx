import { AutofillSetupScreen } from "@/features/autofill/AutofillSetupScreen";

import { Stack } from "./stack";

export const autofillScreens = <Stack.Screen name="AutofillSetup" component={AutofillSetupScreen} />;
