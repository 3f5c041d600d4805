import { Router } from 'express';
import type { FakeState } from '../state';

export function createAccessRuleRouter(_state: FakeState): Router {
  return Router();
}
