import type { Autofill } from "@/services/autofill";

export const autofill: Autofill = {};
