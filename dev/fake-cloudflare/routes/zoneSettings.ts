import { Router } from 'express';
import { z } from 'zod';
import { authorizeZone } from '../access';
import { ApiError, parseBody, sendResult } from '../envelope';
import { createAttachedState, type FakeState, type FakeZone } from '../state';

const DEVELOPMENT_MODE_SECONDS = 3 * 3600;
const INVALID_VALUE_CODE = 1007;

const ALLOWED_VALUES: Record<string, string[]> = {
  ssl: ['off', 'flexible', 'full', 'strict'],
  security_level: [
    'off',
    'essentially_off',
    'low',
    'medium',
    'high',
    'under_attack',
  ],
  development_mode: ['on', 'off'],
};

/** The epoch milliseconds of each setting's last change, by setting id. */
export const getSettingChangeTimes = createAttachedState(
  (_zone: FakeZone) => new Map<string, number>(),
);

/** Returns the seconds of development mode that remain: negative once it has run out, 0 if it is off. */
export function getDevelopmentModeSeconds(zone: FakeZone): number {
  if (zone.settings.development_mode !== 'on') return 0;
  const enabledAt =
    getSettingChangeTimes(zone).get('development_mode') ?? Date.now();
  return DEVELOPMENT_MODE_SECONDS - Math.floor((Date.now() - enabledAt) / 1000);
}

function toWireSetting(zone: FakeZone, settingId: string): object {
  const changedAt = getSettingChangeTimes(zone).get(settingId);
  const setting = {
    id: settingId,
    value: zone.settings[settingId],
    editable: true,
    modified_on: changedAt ? new Date(changedAt).toISOString() : null,
  };
  if (settingId !== 'development_mode') return setting;

  const remainingSeconds = getDevelopmentModeSeconds(zone);
  return {
    ...setting,
    value: remainingSeconds > 0 ? 'on' : 'off',
    time_remaining: remainingSeconds,
  };
}

export function createZoneSettingRouter(state: FakeState): Router {
  const router = Router();

  router.param('settingId', (_request, _response, next, settingId) => {
    if (!(settingId in ALLOWED_VALUES))
      throw new ApiError(400, 1003, `Undefined zone setting: ${settingId}`);
    next();
  });

  router.get('/zones/:zoneId/settings/:settingId', (request, response) => {
    const zone = authorizeZone(state, request, 'zone-settings.read');
    sendResult(response, toWireSetting(zone, request.params.settingId));
  });

  router.patch('/zones/:zoneId/settings/:settingId', (request, response) => {
    const zone = authorizeZone(state, request, 'zone-settings.write');
    const { settingId } = request.params;
    const { value } = parseBody(
      z.strictObject({ value: z.enum(ALLOWED_VALUES[settingId] ?? []) }),
      request.body,
      INVALID_VALUE_CODE,
    );
    zone.settings[settingId] = value;
    getSettingChangeTimes(zone).set(settingId, Date.now());
    sendResult(response, toWireSetting(zone, settingId));
  });

  return router;
}
