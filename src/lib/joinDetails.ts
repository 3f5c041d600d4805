/** Joins the parts of a subtitle with " · ", leaving out those that are absent. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
