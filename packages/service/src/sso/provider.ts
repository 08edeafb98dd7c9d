/** Someone as the provider knows them. Only `issuer` and `subject` say who they are. */
export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
  name: string | null;
}

export interface SsoChecks {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface IdentityProvider {
  /** For the sign-in button. */
  name: string;
  authorizationUrl(checks: SsoChecks): Promise<string>;
  /** Trades the answer that the browser brought back for an identity, or rejects. */
  identify(answer: URLSearchParams, checks: SsoChecks): Promise<Identity>;
}
