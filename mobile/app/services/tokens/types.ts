export interface TokenStore {
  read(): Promise<string | null>
  /** Null forgets the token. */
  write(token: string | null): Promise<void>
}

export const TOKEN_KEY = "field-agency.token"
