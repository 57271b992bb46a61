import { createBreachRanges } from "@/adapters/breachRanges";

/** As XMLHttpRequest does on the phone, it settles when the body is complete or `init.signal` aborts. */
async function fetchResponse(url, init) {
  const response = await fetch(url, init);
  const body = await new Promise((resolve, reject) => {
    init.signal.addEventListener("abort", () => reject(init.signal.reason));
    response.text().then(resolve, reject);
  });
  return new Response(body, { status: response.status });
}

/** The real adapter, on the `fetch` that msw intercepts. */
export const breachRanges = createBreachRanges(fetchResponse);
