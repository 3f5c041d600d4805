import { Router } from 'express';
import type { FakeState } from '../state';

export function createInsightRouter(_state: FakeState): Router {
  return Router();
}
