/** One secret value, kept across restarts. */
export interface TokenStore {
  read(): Promise<string | null>
  /** Null forgets it. */
  write(value: string | null): Promise<void>
}

export const TOKEN_KEY = "field-agency.token"
/** Holds the tokens that were signed out of while their server could not be told. */
export const SIGN_OUTS_KEY = "field-agency.sign-outs"
