import { breachRanges } from "@tests/support/breachRanges";
import { buildEntry } from "@tests/support/builders";
import { advanceClock, createTestVault, TEST_PIN } from "@tests/support/testVault";
import { delay, http, HttpResponse } from "msw";
import { setupServer } from "msw/node";

import { createRangeBody } from "../../dev/fakeBreachRanges";

/** Both SHA-1 hashes start with 69601. */
const PASSWORDS_WITH_ONE_PREFIX = ["sample-44", "sample-325"];
const TEN_PASSWORDS = Array.from({ length: 10 }, (_, passwordIndex) => `sample-${passwordIndex}`);

async function createVault(passwords, fetchRange = breachRanges.fetchRange) {
  const items = passwords.map((password) =>
    buildEntry({ password, username: "alex", urls: ["example.com"] }),
  );
  const { stores } = await createTestVault({ items, services: { breachRanges: { fetchRange } } });
  return stores;
}

describe("with the real adapter", () => {
  const server = setupServer();
  beforeAll(() => server.listen({ onUnhandledRequest: "error" }));
  afterAll(() => server.close());
  afterEach(() => {
    server.resetHandlers();
    jest.restoreAllMocks();
  });

  /** Records requests of any method to any host. */
  function recordRequests() {
    const requests: Request[] = [];
    server.use(
      http.all("*", ({ request }) => {
        requests.push(request);
        return HttpResponse.text(createRangeBody(request.url.slice(-5)));
      }),
    );
    return requests;
  }

  test("a full check sends each 5-character prefix once and nothing else", async () => {
    const requests = recordRequests();
    const { audit } = await createVault([
      "password",
      "password",
      "pässwörd🔑",
      "",
      ...PASSWORDS_WITH_ONE_PREFIX,
    ]);

    await audit.checkAllPasswords();

    expect(requests.map((request) => request.url).sort()).toEqual([
      "https://api.pwnedpasswords.com/range/5A2A0",
      "https://api.pwnedpasswords.com/range/5BAA6",
      "https://api.pwnedpasswords.com/range/69601",
    ]);
    for (const request of requests) {
      expect(request).toMatchObject({ method: "GET", body: null, credentials: "omit" });
      expect(Object.fromEntries(request.headers)).toEqual({
        "add-padding": "true",
        "cache-control": "no-store",
        "user-agent": "Keydue",
      });
    }
  });

  test("a full check finds the breached passwords and no others", async () => {
    recordRequests();
    const { audit } = await createVault(["password", ...PASSWORDS_WITH_ONE_PREFIX]);

    await audit.checkAllPasswords();

    expect(audit.getState()).toMatchObject({
      breachCheck: { status: "idle" },
      report: { uncheckedCount: 0, entriesByFinding: { breached: [{ password: "password" }] } },
    });
  });

  test.each([
    ["no connection", () => HttpResponse.error()],
    ["a timeout", () => delay("infinite")],
    ["a body that never ends", () => new HttpResponse(new ReadableStream())],
    ["an error status", () => HttpResponse.text(createRangeBody("00000"), { status: 503 })],
    ["a captive portal's page", () => HttpResponse.html("<html>Sign in to Wi-Fi</html>")],
    ["an empty body", () => HttpResponse.text("")],
  ])(
    "%s fails the check, keeps the last result and marks nothing as safe",
    async (_description, resolver) => {
      recordRequests();
      const { audit } = await createVault(["password", "sample-1"]);
      await audit.checkPassword("password", { shouldReuseRecentResult: false });
      server.use(http.all("*", resolver));
      const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
      jest.spyOn(AbortSignal, "timeout").mockImplementation(() => createTimeoutSignal(1000));

      await audit.checkAllPasswords();

      expect(audit.getState()).toMatchObject({
        breachCheck: { status: "failed" },
        report: { uncheckedCount: 1, entriesByFinding: { breached: [{ password: "password" }] } },
      });
    },
  );

  test("a connection that drops between two rows marks nothing as safe", async () => {
    const receivedRows = "0018A45C4D1DEF81644B54AB7F969B88D65:3\r\n";
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(new TextEncoder().encode(receivedRows)),
      pull: (controller) => controller.error(new Error("connection reset")),
    });
    const { audit } = await createVault(["password"]);
    jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response(body));

    await audit.checkAllPasswords();

    expect(audit.getState()).toMatchObject({
      breachCheck: { status: "failed" },
      report: { uncheckedCount: 1 },
    });
  });

  test("an automatic check reuses a result for a week", async () => {
    const requests = recordRequests();
    const { audit } = await createVault(["password"]);
    const requestCounts = [];

    for (const elapsedDayCount of [0, 6, 2]) {
      advanceClock(elapsedDayCount * 86_400_000);
      await audit.checkPassword("password", { shouldReuseRecentResult: true });
      requestCounts.push(requests.length);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
  });
});

describe("a check of ten passwords", () => {
  /** Answers two requests, and leaves later ones pending until they are aborted. */
  async function startStalledCheck() {
    let notifyStalled;
    const stalled = new Promise((resolve) => (notifyStalled = resolve));
    const fetchRange = jest.fn(async (prefix, signal) => {
      if (fetchRange.mock.calls.length <= 2) return createRangeBody(prefix);
      setTimeout(() => notifyStalled(), 0);
      return new Promise<string>((_resolve, reject) => signal.addEventListener("abort", reject));
    });
    const { audit, session } = await createVault(TEN_PASSWORDS, fetchRange);
    const check = audit.checkAllPasswords();
    await stalled;
    return { audit, session, check, fetchRange };
  }

  test("has at most four requests pending", async () => {
    const { fetchRange } = await startStalledCheck();

    expect(fetchRange).toHaveBeenCalledTimes(6);
  });

  test("reports its progress", async () => {
    const { audit } = await startStalledCheck();

    expect(audit.getState().breachCheck).toEqual({ status: "running", progress: 0.2 });
  });

  test("keeps its partial results when cancelled", async () => {
    const { audit, check } = await startStalledCheck();

    audit.cancelBreachCheck();
    await check;

    expect(audit.getState()).toMatchObject({
      breachCheck: { status: "idle" },
      report: { uncheckedCount: 8 },
    });
  });

  test("aborts its requests on lock and sends no more", async () => {
    const { session, check, fetchRange } = await startStalledCheck();

    session.lockVault();
    await check;

    expect(fetchRange.mock.calls.map(([, signal]) => signal.aborted)).toEqual(Array(6).fill(true));
  });

  test("keeps its partial results across a lock", async () => {
    const { audit, session } = await startStalledCheck();

    session.lockVault();
    await session.submitPin(TEST_PIN);

    expect(await audit.runAudit()).toMatchObject({ uncheckedCount: 8 });
  });

  test("starts with the unchecked passwords when repeated", async () => {
    const { audit, fetchRange } = await startStalledCheck();
    audit.cancelBreachCheck();
    fetchRange.mockImplementation(async (prefix) => createRangeBody(prefix));

    await audit.checkAllPasswords();

    const prefixes = fetchRange.mock.calls.map(([prefix]) => prefix);
    expect(prefixes.slice(-2)).toEqual(prefixes.slice(0, 2));
  });

  test("continues after a single failed request", async () => {
    const fetchRange = jest
      .fn(async (prefix) => createRangeBody(prefix))
      .mockRejectedValueOnce(new Error("status 503"));
    const { audit } = await createVault(TEN_PASSWORDS, fetchRange);

    await audit.checkAllPasswords();

    expect(audit.getState()).toMatchObject({
      breachCheck: { status: "failed" },
      report: { uncheckedCount: 1 },
    });
  });

  test("stops early when every request fails", async () => {
    const fetchRange = jest.fn().mockRejectedValue(new Error("network is unreachable"));
    const { audit } = await createVault(TEN_PASSWORDS, fetchRange);

    await audit.checkAllPasswords();

    expect(fetchRange).toHaveBeenCalledTimes(7);
  });
});
