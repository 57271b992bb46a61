import { object, type ObjectSchema, string } from "yup";

import { type Category, MAX_CATEGORY_NAME_LENGTH } from "./category";
import { foldText } from "./foldText";

export type CategoryFormValues = Pick<Category, "name" | "color">;
export type CategoryNameError = "required" | "tooLong" | "duplicate";

function isNameTaken(name: string, categories: Category[]): boolean {
  return categories.some((category) => foldText(category.name) === foldText(name));
}

/** Names are unique among `otherCategories`, ignoring case and accents. Messages are CategoryNameError codes. */
export function createCategorySchema(otherCategories: Category[]): ObjectSchema<CategoryFormValues> {
  return object({
    name: string()
      .trim()
      .required("required")
      .max(MAX_CATEGORY_NAME_LENGTH, "tooLong")
      .test("unique", "duplicate", (name) => !isNameTaken(name, otherCategories)),
    color: string().required(),
  });
}

/** Returns `name`, with a number appended if one of `otherCategories` has it. */
export function findUniqueCategoryName(name: string, otherCategories: Category[]): string {
  let uniqueName = name;
  for (let number = 2; isNameTaken(uniqueName, otherCategories); number += 1) {
    const suffix = ` ${number}`;
    uniqueName = name.slice(0, MAX_CATEGORY_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}
