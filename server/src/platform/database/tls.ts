/**
 * `pg` 8 takes `prefer`, `require` and `verify-ca` for `verify-full`, and prints a warning that its
 * next release will stop checking certificates for the first two. So the mode is spelled out. The
 * certificate is always checked, and against `sslrootcert` it need not name the host, as with psql.
 */
export function withExplicitSslMode(url: string): string {
  if (/[?&]uselibpqcompat=/.test(url)) return url
  const mode = /[?&]sslrootcert=[^&]/.test(url) ? "verify-ca&uselibpqcompat=true" : "verify-full"
  return url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)(?=&|$)/, mode)
}

const UNKNOWN_AUTHORITY = /SELF_SIGNED_CERT|^UNABLE_TO_(VERIFY_LEAF_SIGNATURE|GET_ISSUER_CERT)/

export const certificateAdvice = (code = ""): string =>
  UNKNOWN_AUTHORITY.test(code)
    ? ".\nA managed database often has a certificate authority of its own. Download its certificate from your provider, and end DATABASE_URL with ?sslmode=require&sslrootcert=/path/to/ca.pem"
    : ""
