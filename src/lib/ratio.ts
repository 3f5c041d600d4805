/** Returns `part / total`, or undefined when `total` is 0. */
export function getRatio(part: number, total: number): number | undefined {
  return total === 0 ? undefined : part / total;
}
