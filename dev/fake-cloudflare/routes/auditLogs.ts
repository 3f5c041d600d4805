import { Router } from 'express';
import type { FakeState } from '../state';

export function createAuditLogRouter(_state: FakeState): Router {
  return Router();
}
