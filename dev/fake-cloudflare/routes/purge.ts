import { Router } from 'express';
import type { FakeState } from '../state';

export function createPurgeRouter(_state: FakeState): Router {
  return Router();
}
