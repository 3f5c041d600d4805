import { Router } from 'express';
import type { FakeState } from '../state';

export function createWorkerRouter(_state: FakeState): Router {
  return Router();
}
