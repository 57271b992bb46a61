import { createResponseError } from "./apiResponses";

test.each([
  ["30", 30_000],
  ["Fri, 08 Jan 2027 00:02:00 GMT", 120_000],
  ["Thu, 07 Jan 2027 00:00:00 GMT", 0],
  ["999999999999", 3_600_000],
  ["soon", 0],
])("Retry-After %j delays the retry by %i ms", (header, expectedDelayMs) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2027, 0, 8));
  const response = new Response(null, { status: 503, headers: { "Retry-After": header } });

  expect(createResponseError(response, null).retryAfterMs).toBe(expectedDelayMs);
});
