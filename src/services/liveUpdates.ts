export interface LiveUpdates {
  /**
   * Calls `onChange` whenever the server may have something new for the phone that owns `syncToken`.
   * It reconnects by itself. Returns a function that disconnects.
   */
  subscribe: (apiUrl: string, syncToken: string, onChange: () => void) => () => void;
}
