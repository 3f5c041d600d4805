export const ZONE_TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'dns', label: 'DNS' },
  { value: 'analytics', label: 'Analytics' },
  { value: 'security', label: 'Security' },
  { value: 'cache', label: 'Cache' },
] as const;

export type ZoneTab = (typeof ZONE_TABS)[number]['value'];

export function parseZoneTab(param: string | undefined): ZoneTab {
  return ZONE_TABS.find(tab => tab.value === param)?.value ?? 'overview';
}
