import { Router } from 'express';
import type { FakeState } from '../state';

export function createPagesRouter(_state: FakeState): Router {
  return Router();
}
