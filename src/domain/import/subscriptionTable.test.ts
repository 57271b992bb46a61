import { importLines, parseLines } from "@tests/support/importFiles";

const HEADER = "Name;Price;Cycle;Next payment";

test("a Wallos export keeps its other columns in the notes", async () => {
  const lines = [
    "Name,Payment Cycle,Next Payment,Category,Payment Method,Price,Notes,URL,Active",
    "Alder TV,Every 3 Months,2027-03-15,Video,PayPal,€29.97,Family plan,https://alder.example,No",
  ];

  expect(await importLines(lines)).toMatchObject([
    {
      name: "Alder TV",
      amount: "29.97",
      currency: "EUR",
      cycle: "quarterly",
      nextRenewal: "2027-03-15",
      active: false,
      categoryName: "Video",
      notes: "Family plan\nPayment Method: PayPal\nURL: https://alder.example",
    },
  ]);
});

describe("a Wallos JSON export", () => {
  function importSubscription(values) {
    const subscription = {
      Name: "Alder TV",
      "Payment Cycle": "Yearly",
      "Next Payment": "2027-03-15",
      "Payment Method": "",
      "Paid By": "",
      Price: "£60",
      State: "Enabled",
      "Cancellation Date": null,
      Active: "Yes",
    };
    return importLines([JSON.stringify([{ ...subscription, ...values }])]);
  }

  test("is read like its CSV export", async () => {
    expect(await importSubscription({})).toMatchObject([
      { name: "Alder TV", amount: "60", currency: "GBP", cycle: "yearly", active: true, notes: "" },
    ]);
  });

  test("has its HTML entities decoded", async () => {
    expect(await importSubscription({ Name: "Mia&#039;s B&amp;B" })).toMatchObject([{ name: "Mia's B&B" }]);
  });

  test("does not end an active subscription on its cancellation date", async () => {
    expect(await importSubscription({ "Cancellation Date": "2027-02-01" })).toMatchObject([
      { endDate: null, cancellationDate: null, notes: "Cancellation Date: 2027-02-01" },
    ]);
  });
});

test.each([
  ["9,99 €", "9.99", "EUR"],
  ["1.299,50 EUR", "1299.50", "EUR"],
  ["$1,299.50", "1299.50", "USD"],
  ["R$ 19,90", "19.90", "BRL"],
  ["Rs.499", "499", "INR"],
  ["９８０円", "980", "JPY"],
  ["¥1,980", "1980", "JPY"],
])("the price %s is %s %s", async (price, amount, currency) => {
  expect(await importLines([HEADER, `Alder;${price};monthly;2027-03-15`])).toMatchObject([
    { amount, currency, warnings: [] },
  ]);
});

test("a dollar sign is the home currency when that is a dollar", async () => {
  expect(await importLines([HEADER, "Alder;$5;;"], { homeCurrency: "CAD" })).toMatchObject([
    { currency: "CAD" },
  ]);
});

test("a separator before three digits groups thousands, with a warning", async () => {
  expect(await importLines([HEADER, "Alder;1.299;yearly;2027-03-15"])).toMatchObject([
    { amount: "1299", warnings: ["assumedThousands"] },
  ]);
});

test("the amount's label can give the currency and the cycle", async () => {
  expect(await importLines(["Service,Yearly cost (GBP)", "Alder,60"])).toMatchObject([
    { currency: "GBP", cycle: "yearly" },
  ]);
});

test("a missing cycle and date are assumed, with warnings", async () => {
  expect(await importLines(["Name,Price", "Alder,5"])).toMatchObject([
    { cycle: "monthly", nextRenewal: "2027-01-08", warnings: ["assumedCycle", "assumedRenewal"] },
  ]);
});

test.each([
  "2027/3/15",
  "15.03.2027",
  "3/15/27",
  "15 Mar 2027",
  "March 15th, 2027",
  "15. März 2027",
  "15 de marzo de 2027",
  "2027年3月15日",
  "20270315",
  "2027-03-15T23:00:00Z",
  "46461",
])("the date %s is March 15", async (date) => {
  expect(await importLines([HEADER, `Alder;5;monatlich;${date}`])).toMatchObject([
    { nextRenewal: "2027-03-15" },
  ]);
});

describe("an ambiguous day and month", () => {
  const lines = [HEADER, "Alder;5;monthly;03/10/2027", "Birch;5;monthly;04/11/2027"];

  test("gives one question for the file", async () => {
    expect(await parseLines(lines)).toEqual({
      status: "needsDateOrder",
      date: { text: "03/10/2027", dayFirst: "2027-10-03", monthFirst: "2027-03-10" },
    });
  });

  test("follows the answer in every row", async () => {
    expect(await importLines(lines, { dateOrder: "monthFirst" })).toMatchObject([
      { nextRenewal: "2027-03-10" },
      { nextRenewal: "2027-04-11" },
    ]);
  });

  test("is settled by another date with a day above 12", async () => {
    const [firstRow] = await importLines([...lines, "Cedar;5;monthly;12/25/2027"]);

    expect(firstRow.nextRenewal).toBe("2027-03-10");
  });
});

test.each([
  [";5;EUR;monthly;", { reason: "missingName" }],
  ["Alder;;EUR;monthly;", { reason: "missingAmount" }],
  ["Alder;-5;EUR;monthly;", { reason: "invalidAmount", value: "-5" }],
  ["Alder;#DIV/0!;EUR;monthly;", { reason: "invalidAmount", value: "#DIV/0!" }],
  ["Alder;5;CZK;monthly;", { reason: "invalidCurrency", value: "CZK" }],
  ["Alder;5 kr;;monthly;", { reason: "invalidCurrency", value: "kr" }],
  ["Alder;5;EUR;daily;", { reason: "invalidCycle", value: "daily" }],
  ["Alder;5;EUR;monthly;2027-02-30", { reason: "invalidDate", value: "2027-02-30" }],
  ["Total;45;;;", { reason: "total" }],
])("the row %s is reported", async (row, expectedReport) => {
  expect(await parseLines(["Name;Price;Currency;Cycle;Next payment", row])).toMatchObject({
    rows: [],
    skippedRows: [{ rowNumber: 2, ...expectedReport }],
  });
});

test("a file with prices and passwords is read as entries", async () => {
  expect(await parseLines(["Name,Price,Username,Password", "Alder,5,mia,pw"])).toMatchObject({
    kind: "entry",
  });
});

test.each([
  ["Monthly cost,Annual cost", ",139.00", "139.00", "yearly"],
  ["Annual cost,Monthly cost", "185.88,15.49", "15.49", "monthly"],
  ["Billing cycle,Monthly cost,Annual cost", "Yearly,11.58,139.00", "139.00", "yearly"],
  ["Price,Cycle,Frequency", "90,Month,3", "90", "quarterly"],
  ["Price,Every,Period", "90,1,Yearly", "90", "yearly"],
  ["Price,Monthly/Yearly", "95,Yearly", "95", "yearly"],
  ["Price", "$65 per year", "65", "yearly"],
  ["Price,Free trial", "$69.99/year,1 week", "69.99", "yearly"],
  ["Monthly cost,Contract length", "40,12 months", "40", "monthly"],
  ["PRICE (PER MONTH)", "5", "5", "monthly"],
  ["Prix (TTC),Cycle", "5 €,annuel", "5", "yearly"],
  ["Cost (monthly/yearly),Cycle", "95,Yearly", "95", "yearly"],
  ["Price (€/year)", "89.90", "89.90", "yearly"],
])("under %s, the cells %s are %s %s", async (labels, cells, amount, cycle) => {
  expect(await importLines([`Name,${labels}`, `Alder,${cells}`])).toMatchObject([{ amount, cycle }]);
});

test.each([
  ["Billing cycle,Monthly cost", "Yearly,11.58", "cycleMismatch", "Monthly cost"],
  ["Price,Every,Period", "30,2,year", "invalidCycle", "2 year"],
  ["Cost (NZD)", "$18.49", "invalidCurrency", "NZD"],
  ["Price,Cycle,Due date", "30,Yearly,15th", "invalidDate", "15th"],
])("under %s, the cells %s are reported as %s", async (labels, cells, reason, value) => {
  const { skippedRows } = await parseLines([`Name,${labels}`, `Alder,${cells}`]);

  expect(skippedRows).toEqual([{ rowNumber: 2, reason, name: "Alder", value }]);
});

test.each([
  ["15th", "2027-01-15"],
  ["3", "2027-02-03"],
  ["March 22", "2027-03-22"],
  ["2-Jan", "2028-01-02"],
  ["12/25/99", "1999-12-25"],
])("on January 8, 2027 the due date %s is %s", async (date, nextRenewal) => {
  expect(await importLines([HEADER, `Alder;5;monthly;${date}`])).toMatchObject([{ nextRenewal }]);
});

test("a word instead of a date is kept in the notes, with a warning", async () => {
  expect(await importLines([HEADER, "Alder;5;monthly;N/A"])).toMatchObject([
    { notes: "Next payment: N/A", warnings: ["assumedRenewal"] },
  ]);
});

test.each([
  ["Renewal,Date", "Auto"],
  ["Renewal,Next payment", "1 year"],
])("under %s, the date is read instead of %s", async (labels, cell) => {
  expect(await importLines([`Name,Price,${labels}`, `Alder,5,${cell},2027-02-01`])).toMatchObject([
    { nextRenewal: "2027-02-01" },
  ]);
});
