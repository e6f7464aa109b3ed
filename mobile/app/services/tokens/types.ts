/** One secret value, kept across restarts. */
export interface TokenStore {
  read(): Promise<string | null>
  /** Null forgets it. */
  write(value: string | null): Promise<void>
}

export const TOKEN_KEY = "field-agency.token"
/** Signed-out tokens that their server has yet to revoke. */
export const SIGN_OUTS_KEY = "field-agency.sign-outs"
