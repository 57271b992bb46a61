import {
  buildChromeLines,
  CHROME_HEADER,
  importLines,
  parseBytes,
  parseLines,
} from "@tests/support/importFiles";
import fc from "fast-check";

const ALDER_ROW = "Alder,https://alder.example/,mia,pw-1,";
const BIRCH_ROW = "Birch,https://birch.example/,noah,pw-2,";

describe("passwords", () => {
  test.each([
    ['" pw "', " pw "],
    [" pw ", " pw "],
    ["007", "007"],
    ["1e5", "1e5"],
    ["=1+1", "=1+1"],
    ["'=1+1", "'=1+1"],
    ["null", "null"],
    [String.raw`"p\\q\"`, "p\\\\q\\"],
  ])("the cell %s is kept byte for byte", async (cell, password) => {
    expect(await importLines([CHROME_HEADER, `Alder,,mia,${cell},`])).toMatchObject([{ password }]);
  });

  test.each(["#NAME?", "#¿NOMBRE?", "#ERROR!", "Err:509", "1.23457E+15", "gr\ufffdn"])(
    "the cell %s, which a spreadsheet has altered, gives a warning",
    async (password) => {
      expect(await importLines([CHROME_HEADER, `Alder,,mia,${password},`])).toMatchObject([
        { password, warnings: ["alteredValue"] },
      ]);
    },
  );

  test("spaces in the header alone do not remove a password's leading space", async () => {
    const rows = await importLines(["name, url, username, password", "Alder,alder.example,mia, pw"]);

    expect(rows).toMatchObject([{ password: " pw" }]);
  });

  test("an invalid TOTP cell becomes a hidden custom field, with a warning", async () => {
    expect(await importLines(["name,username,password,totp", "Alder,mia,pw,0189"])).toMatchObject([
      {
        password: "pw",
        customFields: [{ name: "totp", value: "0189", isHidden: true }],
        warnings: ["invalidTotp"],
      },
    ]);
  });
});

describe("files as people save them", () => {
  const text = `${CHROME_HEADER}\nCafé,https://alder.example/,mia,pw-1,first\n${BIRCH_ROW}\n`;

  test.each([
    ["a UTF-8 byte order mark", Buffer.from(`\ufeff${text}`)],
    ["UTF-16 LE", Buffer.from(`\ufeff${text}`, "utf16le")],
    ["UTF-16 BE", Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
    ["CRLF", text.replaceAll("\n", "\r\n")],
    ["CR CR LF", text.replaceAll("\n", "\r\r\n")],
    ["CR", text.replaceAll("\n", "\r")],
    ["mixed line endings", text.replace("first\n", "first\r\n")],
    ["semicolons", text.replaceAll(",", ";")],
    ["tabs", text.replaceAll(",", "\t")],
    ["a space after each comma", text.replaceAll(",", ", ")],
    ["a sep= line", `sep=;\n${text.replaceAll(",", ";")}`],
    ["titles above the header", `My passwords\nExported,January\n\n${text}`],
    ["another header case and spacing", text.replace(CHROME_HEADER, "NAME , Url,User Name,PASS_WORD,Note ")],
    [
      "reordered columns",
      "password,note,name,username,url\npw-1,first,Café,mia,https://alder.example/\npw-2,,Birch,noah,https://birch.example/",
    ],
    ["blank rows", text.replaceAll("\n", "\n\n,,,,\n  \n")],
    ["short rows", text.replace("pw-2,", "pw-2")],
    ["a repeated header", `${text}${CHROME_HEADER}\n`],
  ])("a file with %s reads like a clean one", async (_, content) => {
    expect(await parseBytes(Uint8Array.from(Buffer.from(content)))).toMatchObject({
      rows: [
        {
          values: {
            title: "Café",
            urls: ["https://alder.example/"],
            username: "mia",
            password: "pw-1",
            notes: "first",
          },
        },
        { values: { title: "Birch", username: "noah", password: "pw-2", notes: "", customFields: [] } },
      ],
      skippedRows: [],
    });
  });
});

describe("malformed rows", () => {
  test.each([
    ["no later quote", BIRCH_ROW],
    ["a later quoted cell", '"Birch",,noah,"pw,2",'],
  ])("an unclosed quote with %s costs only its own row", async (_, laterRow) => {
    expect(await parseLines([CHROME_HEADER, ALDER_ROW, "", 'Broken,,ava,"pw,', laterRow])).toMatchObject({
      rows: [
        { rowNumber: 2, values: { title: "Alder" } },
        { rowNumber: 5, values: { title: "Birch" } },
      ],
      skippedRows: [{ rowNumber: 4, reason: "unclosedQuote" }],
    });
  });

  test.each([
    ["the next row", []],
    ["a row after a blank line", [""]],
    ["a row after a short row", ["Cedar,,ava,pw"]],
  ])("an unclosed quote that %s closes gives a warning", async (_, middleLines) => {
    const lines = [CHROME_HEADER, 'Alder,,mia,pw,"note', ...middleLines, 'Birch,,noah,pw,screen 27"'];

    expect(await importLines(lines)).toMatchObject([{ warnings: ["mergedRows"] }]);
  });

  test("a skipped row that runs into later rows says so", async () => {
    const result = await parseLines([CHROME_HEADER, 'Alder,,mia,pw,"note', BIRCH_ROW, 'Cedar,,ava,",pw",']);

    expect(result.skippedRows).toEqual([{ rowNumber: 2, reason: "mergedRows" }]);
  });

  test("a note of several lines with commas gives no warning", async () => {
    const lines = [CHROME_HEADER, 'Alder,,mia,pw,"Shared with', 'Ava, Noah, Liam, Emma, Elias"'];

    expect(await importLines(lines)).toMatchObject([{ warnings: [] }]);
  });

  test("a row with more values than columns is reported", async () => {
    const result = await parseLines([CHROME_HEADER, "Alder,,mia,first,half,note"]);

    expect(result.skippedRows).toEqual([{ rowNumber: 2, reason: "tooManyCells" }]);
  });

  test("a row that is too large to sync is reported", async () => {
    const result = await parseLines([CHROME_HEADER, ALDER_ROW + "語".repeat(340_000)]);

    expect(result.skippedRows).toEqual([{ rowNumber: 2, reason: "rowTooLarge" }]);
  });
});

describe("refused files", () => {
  test.each([
    ["Windows-1252", `${CHROME_HEADER}\nAlder,,mia,gr\xfcn,`, "encoding"],
    ["UTF-16 without a byte order mark", "n\0a\0m\0e\0", "encoding"],
    ["a ZIP archive", "PK\x03\x04\x14\0credentials.csv", "archive"],
    ["an Excel workbook", "PK\x03\x04\x14\0[Content_Types].xml", "spreadsheet"],
    ["a KeePass database", "\x03\xd9\xa2\x9a\x67\xfb", "encrypted"],
    ["an encrypted Bitwarden export", '{"encrypted": true, "data": "2.abc"}', "encrypted"],
    ["a Keydue backup", "KEYDUEBK\x01\0\x09\x27\xc0", "backup"],
    ["an image", "\x89PNG\r\n\x1a\n\0\0\0\rIHDR", "unsupported"],
    ["truncated JSON", '{"items": [', "damaged"],
    ["XML", '<?xml version="1.0"?><KeePassFile/>', "unsupported"],
    ["prose", "Dear Mia\nSee you soon", "unsupported"],
    ["a header alone", CHROME_HEADER, "empty"],
    ["an empty file", "", "empty"],
  ])("%s is refused", async (_, content, reason) => {
    expect(await parseBytes(Uint8Array.from(Buffer.from(content, "latin1")))).toEqual({
      status: "rejected",
      reason,
    });
  });

  test("a file of 50,001 rows is refused", async () => {
    expect(await parseLines(buildChromeLines(50_001))).toEqual({ status: "rejected", reason: "tooLarge" });
  });
});

describe("column mapping", () => {
  test.each([
    ["an unknown password label", "Title,Username,Geheimnis"],
    ["an unknown username label", "Title,Kennung,Password"],
    ["a label that can be the title or the username", "Site,Account,Password"],
    ["an ID column and no username", "Site,ID,Password"],
    ["two password columns", "Title,Password,Password"],
  ])("a header with %s needs a mapping", async (_, header) => {
    expect(await parseLines([header, "Alder,mia,pw-1"])).toMatchObject({ status: "needsMapping" });
  });

  test("the position of the URLs suggests the mapping of a file without a header", async () => {
    expect((await parseLines([ALDER_ROW, BIRCH_ROW])).suggestedMapping).toEqual({
      kind: "entry",
      hasHeader: false,
      columnIndexes: { title: 0, url: 1, username: 2, password: 3, notes: 4 },
    });
  });

  test("an unmapped column becomes a custom field", async () => {
    const mapping = { kind: "entry", hasHeader: true, columnIndexes: { title: 0, password: 2 } };

    expect(await importLines(["Was,Filiale,Geheimnis", "Alder,Nord,pw-1"], { mapping })).toMatchObject([
      { title: "Alder", password: "pw-1", customFields: [{ name: "Filiale", value: "Nord" }] },
    ]);
  });
});

test("rows keep their numbers across batches", async () => {
  const { rows } = await parseLines(buildChromeLines(2500));

  expect(rows).toHaveLength(2500);
  expect(rows.at(-1)).toMatchObject({ rowNumber: 2501, values: { password: "pw-2500" } });
});

test("a note that spans the end of a batch is kept whole", async () => {
  const notes = "line\r\n".repeat(20_000);

  const rows = await importLines([CHROME_HEADER, `${ALDER_ROW}"${notes}"`, BIRCH_ROW]);

  expect(rows).toMatchObject([{ notes }, { title: "Birch" }]);
});

test("an unclosed quote in a file of several batches costs only its own row", async () => {
  const { rows, skippedRows } = await parseLines(buildChromeLines(5000).with(10, 'Broken,,ava,"pw,'));

  expect(rows).toHaveLength(4999);
  expect(skippedRows).toEqual([{ rowNumber: 11, reason: "unclosedQuote" }]);
});

test("a large file reports increasing progress", async () => {
  const fractions = [];

  await parseLines(buildChromeLines(2500), { reportProgress: (fraction) => void fractions.push(fraction) });

  expect(fractions).toHaveLength(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

describe("arbitrary input", () => {
  const STATUS_PATTERN = /^(parsed|rejected|needsMapping|needsDateOrder)$/;

  test("arbitrary bytes never crash the parser", () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
        expect((await parseBytes(bytes)).status).toMatch(STATUS_PATTERN);
      }),
      { seed: 6, numRuns: 500 },
    ));

  test("arbitrary rows under a known header never crash the parser", () => {
    const header = fc.constantFrom(
      "",
      "type,name,notes,fields,login_uri,login_password,login_totp,created,expiry",
      "type,name,note,createTime",
      "Name,Login,Pwd,RfFieldsV2",
      "Title,Field,Value",
      "Name,Price,Next payment,Cycle,price changes,created",
    );
    const token = fc.constantFrom(
      ",",
      ",",
      ";",
      '"',
      "\n",
      "\r",
      "\ufeff",
      "\\",
      "[null]",
      "{}",
      "card",
      "NoteType:",
      "1",
      "1e99",
      "2/3/27",
      "otpauth://",
      "__proto__",
    );
    return fc.assert(
      fc.asyncProperty(
        header,
        fc.array(fc.oneof(token, token, fc.string()), { size: "medium" }),
        async (headerLine, tokens) => {
          expect((await parseLines([headerLine, tokens.join("")])).status).toMatch(STATUS_PATTERN);
        },
      ),
      { seed: 6, numRuns: 1000 },
    );
  });

  test("arbitrary JSON items never crash the parser", () => {
    const key = fc.constantFrom(
      "type",
      "name",
      "login",
      "fields",
      "identity",
      "passwordHistory",
      "collectionIds",
    );
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(fc.jsonValue(), fc.dictionary(key, fc.jsonValue()))),
        async (items) => {
          expect((await parseLines([JSON.stringify({ items })])).status).toMatch(STATUS_PATTERN);
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});
