/** What Android reports about the app that shows the login form. */
export interface AutofillCaller {
  packageName: string;
  /** Chosen by the app itself, so it proves nothing. */
  appName: string;
  /** Signing certificates as base64 DER, newest first. Empty when the system hides the package. */
  certificates: string[];
  /** The scheme and host that the app claims for its web page, or null for native fields. */
  webOrigin: string | null;
}

export interface Credentials {
  username: string;
  password: string;
}

export interface AutofillRequest {
  caller: AutofillCaller;
  /** What the user submitted, in a request to save. Null in a request to fill. */
  credentials: Credentials | null;
}
