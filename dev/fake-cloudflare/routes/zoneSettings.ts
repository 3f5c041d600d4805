import { Router } from 'express';
import { authorizeZone } from '../access';
import { ApiError, sendResult } from '../envelope';
import type { FakeState } from '../state';

export function createZoneSettingRouter(state: FakeState): Router {
  const router = Router();

  router.get('/zones/:zoneId/settings/:settingId', (request, response) => {
    const zone = authorizeZone(state, request, 'zone-settings.read');
    const { settingId } = request.params;
    const value = zone.settings[settingId];
    if (value === undefined)
      throw new ApiError(400, 1003, `Undefined zone setting: ${settingId}`);
    sendResult(response, {
      id: settingId,
      value,
      editable: true,
      modified_on: null,
    });
  });

  return router;
}
