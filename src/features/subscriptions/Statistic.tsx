import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/ui/Text";

/** A longer amount would break across lines in the "total" variant on a phone 320 points wide. */
const MAX_TOTAL_LENGTH = 14;

interface StatisticProps {
  label: string;
  value: string;
  variant?: "total" | "title" | "strong";
}

export function Statistic({ label, value, variant = "strong" }: StatisticProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <Text variant="secondary">{label}</Text>
      <Text variant={variant === "total" && value.length > MAX_TOTAL_LENGTH ? "title" : variant}>
        {value}
      </Text>
    </View>
  );
}
