import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { XML } from "expo/config-plugins";

export function getProjectPath(path: string) {
  return join(process.env.PREBUILD_DIRECTORY, path);
}

export function readText(path: string) {
  return readFileSync(getProjectPath(path), "utf8");
}

export function readPlist(path: string) {
  return plist.parse(readText(path));
}

export function readXml(path: string) {
  return XML.parseXMLAsync(readText(path));
}

/** Concatenates the Swift files under `directory`. */
export function readSwiftSources(directory: string) {
  const paths = readdirSync(getProjectPath(directory), { recursive: true, encoding: "utf8" });
  return paths
    .filter((path) => path.endsWith(".swift"))
    .map((path) => readText(join(directory, path)))
    .join("\n");
}

/** Throws for a line that is not a well-formed `key = "value";`. */
export function readStringsFile(path: string) {
  const entries = readText(path)
    .trim()
    .split("\n")
    .map((line) => {
      const [, key, quotedValue] = /^"?([\w.]+)"? = (".*");$/.exec(line);
      return [key, JSON.parse(quotedValue)];
    });
  return Object.fromEntries(entries);
}
