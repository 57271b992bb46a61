import type { ReactNode } from "react";

import { Text } from "./Text";
import { SPACING } from "./tokens";

/** Explanatory text on the page or a sheet, aligned with its title. */
export function Paragraph({ children }: { children: string }): ReactNode {
  return (
    <Text color="bodyText" style={{ paddingHorizontal: SPACING.xs }}>
      {children}
    </Text>
  );
}
