import { object, type ObjectSchema, string } from "yup";

import { type Category, MAX_CATEGORY_NAME_LENGTH } from "./category";
import { foldText } from "./foldText";

export type CategoryFormValues = Pick<Category, "name" | "color">;
export type CategoryNameError = "required" | "tooLong" | "duplicate";

export function isCategoryNameTaken(name: string, categories: Category[]): boolean {
  return categories.some((category) => foldText(category.name) === foldText(name));
}

/** Names are unique among `otherCategories`, ignoring case and accents. Messages are CategoryNameError codes. */
export function createCategorySchema(otherCategories: Category[]): ObjectSchema<CategoryFormValues> {
  return object({
    name: string()
      .trim()
      .required("required")
      .max(MAX_CATEGORY_NAME_LENGTH, "tooLong")
      .test("unique", "duplicate", (name) => !isCategoryNameTaken(name, otherCategories)),
    color: string().required(),
  });
}
