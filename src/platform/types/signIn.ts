export interface GoogleCredential {
  idToken: string;
  displayName: string | null;
}

export interface AppleCredential {
  idToken: string;
  /** The raw nonce. `idToken` carries its SHA-256, which the server compares. */
  nonce: string;
  authorizationCode: string | null;
  /** Apple supplies the name on the first authorization only. */
  displayName: string | null;
}

/** Each sign-in resolves to `null` when the user cancels and rejects when the provider fails. */
export interface SignInService {
  signInWithGoogle(): Promise<GoogleCredential | null>;
  signInWithApple(): Promise<AppleCredential | null>;
  /** Clears the provider's cached account, so that the next sign-in offers the account list. */
  signOut(): Promise<void>;
}
