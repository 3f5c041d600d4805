import { Router } from 'express';
import type { FakeState } from '../state';

export function createDnssecRouter(_state: FakeState): Router {
  return Router();
}
