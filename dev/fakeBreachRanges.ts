import type { BreachRanges } from "@/services/breachRanges";

export type FakeBreachRanges = BreachRanges;

export function createFakeBreachRanges(): FakeBreachRanges {
  return {};
}
