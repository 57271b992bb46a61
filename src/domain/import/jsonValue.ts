export type JsonObject = Record<string, unknown>;

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null when `text` is not a JSON array. */
export function parseJsonArray(text: string): unknown[] | null {
  const value = text.startsWith("[") ? parseJson(text) : null;
  return Array.isArray(value) ? value : null;
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function listJsonObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Null and undefined are empty. */
export function formatJsonValue(value: unknown): string {
  if (value === null || value === undefined) return "";
  return typeof value === "string" ? value : JSON.stringify(value);
}
