/** Stops the wall clock at `time`, an ISO date and time, without touching timers. Jest restores it after the test. */
export function setClock(time: string) {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(time));
}
