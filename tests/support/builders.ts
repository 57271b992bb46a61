import { randomUUID } from "node:crypto";

import { createCategory } from "@/domain/category";
import { createEntry } from "@/domain/entries/entry";
import { createSubscription } from "@/domain/subscriptions/subscription";

export function buildEntry(values = {}) {
  return createEntry(randomUUID(), Date.now(), { title: "Example", ...values });
}

export function buildSubscription(values = {}) {
  return createSubscription(randomUUID(), Date.now(), {
    name: "Example Plus",
    amount: "10",
    currency: "USD",
    cycle: "monthly",
    startDate: "2027-01-15",
    nextRenewal: "2027-01-15",
    ...values,
  });
}

export function buildCategory(values = {}) {
  return createCategory(randomUUID(), Date.now(), {
    name: "Work",
    itemKind: "entry",
    color: "#1E72DC",
    ...values,
  });
}
