// Usage: npm run generate:domains -- <copy of https://publicsuffix.org/list/public_suffix_list.dat>
import { readFileSync, writeFileSync } from "node:fs";

import { parseSiteUrl } from "@/domain/siteUrl";

const OUTPUT_PATH = "src/domain/autofill/sharedDomains.generated.json";

/** Returns the registrable domains above `suffixRule`: amazonaws.com for s3.amazonaws.com. */
function listParentDomains(suffixRule: string): string[] {
  const labels = suffixRule.split(".");
  return labels.flatMap(
    (_, labelIndex) => parseSiteUrl(labels.slice(labelIndex + 1).join("."))?.domain ?? [],
  );
}

const listPath = process.argv[2];
if (!listPath) throw new Error("the first argument must be the path of public_suffix_list.dat");

const suffixRules = readFileSync(listPath, "utf8")
  .split("\n")
  .filter((line) => line !== "" && !line.startsWith("//") && !line.startsWith("!"));
const sharedDomains = [...new Set(suffixRules.flatMap(listParentDomains))].sort();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sharedDomains, null, 2)}\n`);
