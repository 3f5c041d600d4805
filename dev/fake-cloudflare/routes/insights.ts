import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { authorizeAccount, authorizeZone } from '../access';
import {
  ApiError,
  getPage,
  getQueryText,
  parseBody,
  sendResult,
} from '../envelope';
import {
  buildAccountInsight,
  getZoneInsights,
  type FakeInsight,
} from '../fixtures/insights';
import type { FakeState } from '../state';

const PAGE_SIZES = { minimum: 1, maximum: 1000, default: 25 };

const dismissSchema = z.strictObject({ dismiss: z.boolean().default(true) });

function sendInsights(
  request: Request,
  response: Response,
  insights: FakeInsight[],
): void {
  const dismissedFilter = getQueryText(request, 'dismissed');
  const matches = insights.filter(
    ({ dismissed = false }) =>
      !dismissedFilter || String(dismissed) === dismissedFilter,
  );
  const { pageItems, pageInfo } = getPage(request, matches, PAGE_SIZES);
  sendResult(response, {
    count: pageInfo.total_count,
    page: pageInfo.page,
    per_page: pageInfo.per_page,
    issues: pageItems.length > 0 ? pageItems : undefined,
  });
}

export function createInsightRouter(state: FakeState): Router {
  const router = Router();

  router.get(
    '/accounts/:accountId/security-center/insights',
    (request, response) => {
      const account = authorizeAccount(
        state,
        request,
        'account-security-center-insights.read',
      );
      const zones = state.zones.filter(zone => zone.account.id === account.id);
      sendInsights(request, response, [
        buildAccountInsight(account),
        ...zones.flatMap(getZoneInsights),
      ]);
    },
  );

  router.get('/zones/:zoneId/security-center/insights', (request, response) => {
    const zone = authorizeZone(state, request, 'zone-settings.read');
    sendInsights(request, response, getZoneInsights(zone));
  });

  router.put(
    '/zones/:zoneId/security-center/insights/:insightId/dismiss',
    (request, response) => {
      const zone = authorizeZone(state, request, 'zone-settings.write');
      const insight = getZoneInsights(zone).find(
        ({ id }) => id === request.params.insightId,
      );
      if (!insight) throw new ApiError(404, 1002, 'Issue not found');
      insight.dismissed = parseBody(dismissSchema, request.body, 1001).dismiss;
      sendResult(response, undefined);
    },
  );

  return router;
}
