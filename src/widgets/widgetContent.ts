import { takeWhile } from 'es-toolkit/array/takeWhile';
import {
  getLockedZoneIds,
  isCredentialLocked,
  isWidgetLocked,
} from '@/billing/freeTier';
import { getWidgetUrl } from '@/navigation/deepLinks';
import {
  getZoneKey,
  type TrackedZone,
  type WidgetContent,
  type WidgetNotice,
} from '@/services/widgetHost';
import { listTrackedZones } from '@/stores/widgetStore';
import type { WidgetInputs } from './widgetInputs';
import { NOTICES, ZONE_NOTICES } from './widgetNotices';

/** Whether the zone is available, so that its traffic is fetched and shown. */
export function isTracking({ state }: WidgetContent): boolean {
  return state === 'ready' || state === 'no_data';
}

export function getUnconfiguredNotice(inputs: WidgetInputs): WidgetNotice {
  return inputs.credentials.length > 0
    ? NOTICES.unconfigured
    : NOTICES.signedOut;
}

/** Applies every rule but the widget limit. A caller that loops over a credential's zones passes `lockedZoneIds` and `zoneName`. */
export function getZoneContent(
  inputs: WidgetInputs,
  zone: TrackedZone,
  lockedZoneIds = getLockedZoneIds(
    inputs.zoneLists[zone.credentialId] ?? [],
    inputs.isPro,
  ),
  zoneName = inputs.zoneLists[zone.credentialId]?.find(
    ({ id }) => id === zone.zoneId,
  )?.displayName,
): WidgetContent {
  const { credentials, activeCredentialId, isPro, zoneLists } = inputs;
  const credential = credentials.find(({ id }) => id === zone.credentialId);
  const zoneList = zoneLists[zone.credentialId];
  // Only a zone list that lacks the zone proves its deletion. A missing list or a failed request does not.
  const isDeleted = zoneList !== undefined && !zoneName;
  if (!credential || isDeleted) return NOTICES.reconfigure;

  const url = getWidgetUrl(zone);
  if (isCredentialLocked(credential.id, activeCredentialId, isPro))
    return { ...ZONE_NOTICES.lockedCredential, url };
  if (lockedZoneIds.has(zone.zoneId))
    return { ...ZONE_NOTICES.lockedZone, url };
  if (credential.status === 'rejected')
    return { ...ZONE_NOTICES.rejectedCredential, url };

  const refresh = inputs.refreshes[getZoneKey(zone)] ?? {};
  const title = zoneName ?? refresh.zoneName ?? credential.label;
  if (refresh.snapshot)
    return { state: 'ready', title, snapshot: refresh.snapshot, url };
  const notice = refresh.isRefused
    ? ZONE_NOTICES.refused
    : ZONE_NOTICES.awaitingData;
  return { ...notice, title, url };
}

/** Counts the widgets configured before `widgetId`. One that shows no traffic does not use up the free tier's widget. */
export function getWidgetIndex(inputs: WidgetInputs, widgetId: string): number {
  const earlierConfigs = takeWhile(
    inputs.configs,
    config => config.widgetId !== widgetId,
  );
  return listTrackedZones(earlierConfigs).filter(zone =>
    isTracking(getZoneContent(inputs, zone)),
  ).length;
}

/** Decides what a widget shows. */
export function getWidgetContent(
  inputs: WidgetInputs,
  widgetId: string,
): WidgetContent {
  const config = inputs.configs.find(entry => entry.widgetId === widgetId);
  if (!config) return getUnconfiguredNotice(inputs);
  if (!config.zone) return NOTICES.reconfigure;

  const content = getZoneContent(inputs, config.zone);
  const isOverLimit = isWidgetLocked(
    getWidgetIndex(inputs, widgetId),
    inputs.isPro,
  );
  return isTracking(content) && isOverLimit ? NOTICES.overLimit : content;
}
