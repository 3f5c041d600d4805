import { Router } from 'express';
import { z } from 'zod';
import { parseBody } from '../envelope';
import { faultSchema } from '../faults';
import type { FakeState } from '../state';

const conditionsSchema = z.object({
  latencyMs: z.number(),
  faults: z.array(faultSchema),
});

export type Conditions = z.infer<typeof conditionsSchema>;

/** The dev panel's switches. Cloudflare has no such endpoints. */
export function createControlRouter(state: FakeState): Router {
  const router = Router();

  router.get('/conditions', (_request, response) => {
    response.json({ latencyMs: state.latencyMs, faults: state.faults });
  });

  router.put('/conditions', (request, response) => {
    Object.assign(state, parseBody(conditionsSchema, request.body, 1001));
    response.sendStatus(204);
  });

  router.post('/expire-access-tokens', (_request, response) => {
    for (const credential of state.credentials) {
      if (credential.kind === 'oauth') credential.status = 'expired';
    }
    response.sendStatus(204);
  });

  return router;
}
