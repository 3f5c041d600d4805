import { Router } from 'express';
import type { FakeState } from '../state';

export function createStorageRouter(_state: FakeState): Router {
  return Router();
}
