import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

/** As UTF-8 JSON. It leaves room for a record's other fields below the sync limit of 1 MiB. */
const MAX_ITEM_BYTE_COUNT = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function isTooLargeToSync(values: object): boolean {
  const json = JSON.stringify(values);
  return (
    json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_ITEM_BYTE_COUNT &&
    utf8fromStringLoose(json).length > MAX_ITEM_BYTE_COUNT
  );
}
