/**
 * `response.text()` that rejects when `signal` aborts. On Android, expo/fetch never settles `text()` or `json()`
 * after the connection drops or the request is cancelled in the middle of the body.
 */
export function readResponseText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error("signal aborted before the response body was complete"));
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    response
      .text()
      .finally(() => signal.removeEventListener("abort", handleAbort))
      .then(resolve, reject);
  });
}
