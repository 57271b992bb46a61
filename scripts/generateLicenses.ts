import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_PATH = "src/features/settings/licenses.generated.json";
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Name prefixes of the packages that npm counts as production dependencies, but that only run at build time. */
const BUILD_TOOL_PREFIXES = [
  "@babel/core",
  "@babel/generator",
  "@babel/plugin-",
  "@babel/preset-",
  "@babel/traverse",
  "@babel/types",
  "@bacons/apple-targets",
  "@expo/cli",
  "@expo/config",
  "@expo/env",
  "@expo/fingerprint",
  "@expo/image-utils",
  "@expo/local-build-cache-provider",
  "@expo/metro",
  "@expo/plist",
  "@react-native/codegen",
  "@react-native/community-cli-plugin",
  "@types/",
  "babel-",
  "expo-modules-autolinking",
  "yargs",
];

/** The fields of `npm query` output that this script reads. */
interface PackageNode {
  name: string;
  license?: string;
  /** Relative to the project root, which is "". */
  location: string;
  dependencies?: Record<string, string>;
  /** The locations of its dependencies of every type. */
  to: string[];
}

function listRuntimePackages(): PackageNode[] {
  const output = execFileSync("npm", ["query", "*"], { encoding: "utf8", maxBuffer: Infinity });
  const nodes = JSON.parse(output) as PackageNode[];
  const nodesByLocation = new Map(nodes.map((node) => [node.location, node]));
  const packagesByName = new Map<string, PackageNode>();

  function addDependencies(parent: PackageNode): void {
    for (const node of parent.to.flatMap((location) => nodesByLocation.get(location) ?? [])) {
      const isBuildTool = BUILD_TOOL_PREFIXES.some((prefix) => node.name.startsWith(prefix));
      if (isBuildTool || !parent.dependencies?.[node.name] || packagesByName.has(node.name)) continue;
      packagesByName.set(node.name, node);
      addDependencies(node);
    }
  }

  addDependencies(nodesByLocation.get("") as PackageNode);
  return [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** Joins the lines of each paragraph, so that the text wraps at the phone's width. */
function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((file) => file.isFile() && LICENSE_FILE_PATTERN.test(file.name))
    .flatMap((file) =>
      readFileSync(join(directory, file.name), "utf8")
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");
}

const texts: string[] = [];
const packages = listRuntimePackages().map(({ name, license, location }) => {
  if (!license) throw new Error(`package ${name} has no "license" field`);
  const text = readLicenseText(location);
  if (text && !texts.includes(text)) texts.push(text);
  return { name, license, textIndex: text ? texts.indexOf(text) : null };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
