import { createItemBase, type ItemBase } from "./itemBase";

export const MAX_CATEGORY_NAME_LENGTH = 30;
export const CATEGORY_COLORS = [
  "#1E72DC",
  "#B08505",
  "#AA71E3",
  "#1399B5",
  "#6785F5",
  "#6E6B66",
  "#CC4268",
  "#D462B2",
] as const;

export interface Category extends ItemBase {
  kind: "category";
  name: string;
  /** The kind of item that the category groups. */
  itemKind: "entry" | "subscription";
  color: string;
}

export function createCategory(
  id: string,
  now: number,
  values: Pick<Category, "name" | "itemKind" | "color">,
): Category {
  return { ...createItemBase(id, now), kind: "category", ...values };
}

/** Cycles through the palette, so that consecutive new categories differ. */
export function getCategoryColor(categoryIndex: number): string {
  return CATEGORY_COLORS[categoryIndex % CATEGORY_COLORS.length] ?? CATEGORY_COLORS[0];
}
