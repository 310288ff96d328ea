export interface OAuthSettings {
  authorizationUrl: string;
  tokenUrl: string;
  clientId: string;
  redirectUrl: string;
  scopes: string[];
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface SignIn {
  /**
   * Runs the authorization request with PKCE in the system browser session.
   * The caller exchanges the code. Resolves to null when the user cancels.
   */
  requestAuthorization(
    settings: OAuthSettings,
  ): Promise<AuthorizationGrant | null>;
}

/** The iOS Keychain or the Android Keystore. Secrets stay out of device backups. */
export interface SecureStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
