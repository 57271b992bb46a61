// Parses every Swift file and fails on a syntax error. It checks no name or type: that needs Xcode.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

function listSwiftPaths(): string[] {
  const gitArguments = ["ls-files", "--cached", "--others", "--exclude-standard", "*.swift"];
  return execFileSync("git", gitArguments, { encoding: "utf8" }).split("\n").filter(Boolean);
}

/** The parser wraps unexpected tokens in an ERROR node, and inserts an empty node for a missing token. */
function listInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(listInvalidNodes);
}

function listSyntaxErrors(path: string): string[] {
  return listInvalidNodes(parse("swift", readFileSync(path, "utf8")).root()).map((node) => {
    const { line, column } = node.range().start;
    const cause = node.kind() === "ERROR" ? "unexpected token" : `missing ${node.kind()}`;
    return `${path}:${line + 1}:${column + 1}: ${cause}`;
  });
}

registerDynamicLanguage({ swift });
const paths = listSwiftPaths();
if (paths.length === 0) throw new Error(`git lists no *.swift file under ${process.cwd()}`);

const errors = paths.flatMap(listSyntaxErrors);
for (const error of errors) console.error(error);
console.log(`${paths.length} Swift files, ${errors.length} syntax errors`);
if (errors.length > 0) process.exitCode = 1;
