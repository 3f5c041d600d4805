export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `part / total`, or undefined when `total` is 0. */
export function getRatio(part: number, total: number): number | undefined {
  return total === 0 ? undefined : part / total;
}
