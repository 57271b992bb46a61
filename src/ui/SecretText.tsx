import type { ReactNode } from "react";

import { Text } from "./Text";
import type { ColorName } from "./tokens";

const CHARACTER_RUN_PATTERN = /\d+|[!-/:-@[-`{-~]+|[^!-@[-`{-~]+/g;

function getRunColor(run: string): ColorName {
  if (/^\d/.test(run)) return "accent";
  return /^[!-@[-`{-~]/.test(run) ? "danger" : "text";
}

/** Colours digits and symbols, so that 0 and O or 1 and l can be told apart. */
export function SecretText({
  value,
  variant = "mono",
}: {
  value: string;
  variant?: "mono" | "code";
}): ReactNode {
  return (
    <Text variant={variant}>
      {Array.from(value.matchAll(CHARACTER_RUN_PATTERN), (match) => (
        <Text key={match.index} variant={variant} color={getRunColor(match[0])}>
          {match[0]}
        </Text>
      ))}
    </Text>
  );
}
