import { ExportScreen } from "@/features/export/ExportScreen";
import { ImportScreen } from "@/features/import/ImportScreen";

import { Stack } from "./stack";

export const importScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);
