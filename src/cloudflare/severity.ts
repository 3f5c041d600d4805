/** From the highest to the lowest. */
export const SEVERITIES = [
  'critical',
  'high',
  'medium',
  'low',
  'info',
] as const;

export type Severity = (typeof SEVERITIES)[number];

/** Cloudflare's name for medium is "Moderate". An unknown `name` counts as info. */
export function parseSeverity(name: string): Severity {
  const lowerCaseName = name.toLowerCase();
  if (lowerCaseName === 'moderate') return 'medium';
  return SEVERITIES.find(severity => severity === lowerCaseName) ?? 'info';
}

/** Sorts the highest severity first. */
export function compareSeverities(left: Severity, right: Severity): number {
  return SEVERITIES.indexOf(left) - SEVERITIES.indexOf(right);
}

export function getHighestSeverity(
  insights: { severity: Severity }[],
): Severity | undefined {
  return SEVERITIES.find(severity =>
    insights.some(insight => insight.severity === severity),
  );
}

/** Returns an entry for each of the five severities, highest first. */
export function countBySeverity(
  insights: { severity: Severity }[],
): { severity: Severity; count: number }[] {
  return SEVERITIES.map(severity => ({
    severity,
    count: insights.filter(insight => insight.severity === severity).length,
  }));
}

export function isMediumOrHigher(severity: Severity | undefined): boolean {
  return severity !== undefined && compareSeverities(severity, 'medium') <= 0;
}
