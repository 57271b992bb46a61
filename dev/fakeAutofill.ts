import type { Autofill } from "@/services/autofill";

export type FakeAutofill = Autofill;

export function createFakeAutofill(): FakeAutofill {
  return {};
}
