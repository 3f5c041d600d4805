/** A template tag that percent-encodes each interpolated value, so that it stays one path segment. */
export function encodePath(
  literals: TemplateStringsArray,
  ...values: string[]
): string {
  return String.raw(literals, ...values.map(encodeURIComponent));
}
