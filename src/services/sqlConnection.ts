export type SqlValue = string | number | Uint8Array | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqlConnection {
  execAsync: (statements: string) => Promise<void>;
  runAsync: (statement: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(query: string, parameters: SqlValue[]) => Promise<Row[]>;
}
