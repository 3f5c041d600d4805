import { Router } from 'express';
import type { FakeState } from '../state';

export function createCertificateRouter(_state: FakeState): Router {
  return Router();
}
