import type { BreachRanges } from "@/services/breachRanges";

export const breachRanges: BreachRanges = {};
