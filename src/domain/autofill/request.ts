interface CertificateHashes {
  /** Colon-separated uppercase hex. */
  sha256: string;
  /** Padded base64url. */
  sha512: string;
}

/** What Android reports about the app that shows the login form. */
export interface AutofillCaller {
  packageName: string;
  /** Chosen by the app itself, so it proves nothing. */
  appName: string;
  /** Newest first, including rotated ones. Empty when the system hides the package. */
  certificates: CertificateHashes[];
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
