import { Router } from 'express';
import { authorizeZone } from '../access';
import { getPage, getQueryText, sendResult } from '../envelope';
import { getCertificatePacks } from '../fixtures/certificates';
import type { FakeState } from '../state';

export function createCertificateRouter(state: FakeState): Router {
  const router = Router();

  router.get('/zones/:zoneId/ssl/certificate_packs', (request, response) => {
    const zone = authorizeZone(state, request, 'ssl-and-certificates.read');
    const includesInactive = getQueryText(request, 'status') === 'all';
    const packs = getCertificatePacks(zone).filter(
      pack => includesInactive || pack.status === 'active',
    );
    const { pageItems, pageInfo } = getPage(request, packs, {
      minimum: 5,
      maximum: 50,
      default: 20,
    });
    sendResult(response, pageItems, pageInfo);
  });

  return router;
}
