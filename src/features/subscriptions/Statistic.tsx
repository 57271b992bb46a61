import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/ui/Text";

interface StatisticProps {
  label: string;
  value: string;
  variant?: "total" | "title" | "strong";
}

export function Statistic({ label, value, variant = "strong" }: StatisticProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <Text variant="secondary">{label}</Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}
