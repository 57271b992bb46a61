/** Leaves half of a 60 Hz frame for rendering and input. */
const SLICE_DURATION_MS = 8;

export interface TimeSlicer {
  isSliceExpired: () => boolean;
  /** Yields to the event loop. Rejects when the signal has aborted, which ends the caller's loop. */
  waitForNextSlice: () => Promise<void>;
}

/** Divides a long loop so that it does not block the screen. */
export function createTimeSlicer(signal: AbortSignal): TimeSlicer {
  let deadline = performance.now() + SLICE_DURATION_MS;
  return {
    isSliceExpired: () => performance.now() >= deadline,
    async waitForNextSlice() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new Error("signal aborted before the next time slice");
      deadline = performance.now() + SLICE_DURATION_MS;
    },
  };
}
