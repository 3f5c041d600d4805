import { randomUUID } from 'node:crypto';
import { Router, type Request } from 'express';
import { z } from 'zod';
import {
  authenticateRequest,
  authorizeAccount,
  authorizeZone,
} from '../access';
import {
  ApiError,
  getPage,
  getQueryText,
  parseBody,
  sendResult,
} from '../envelope';
import {
  createStableUuid,
  getAccountSlug,
  getZoneName,
} from '../fixtures/values';
import {
  getLiveVersionNumber,
  getWorkers,
  type FakeWorker,
  type WireWorkerDeployment,
} from '../fixtures/workers';
import { createStableId } from '../random';
import type { FakeState } from '../state';

const WORKERS_PATH = '/accounts/:accountId/workers';
const SCRIPT_PATH = `${WORKERS_PATH}/scripts/:name`;
const READ_SCOPE = 'workers-scripts.read';
const PAGE_SIZES = { minimum: 1, maximum: 100, default: 10 };
const DEPLOYABLE_VERSION_COUNT = 100;

const deploymentBodySchema = z.strictObject({
  strategy: z.literal('percentage'),
  versions: z.tuple([
    z.strictObject({ version_id: z.uuid(), percentage: z.literal(100) }),
  ]),
  annotations: z.strictObject({ 'workers/message': z.string() }).optional(),
});

function toWireRoutes(worker: FakeWorker): { pattern: string }[] {
  return (worker.routes ?? []).map(pattern => ({
    id: createStableId(pattern),
    pattern,
    script: worker.name,
  }));
}

function toWireScript(worker: FakeWorker): object {
  return {
    id: worker.name,
    created_on: worker.deployments.at(-1)?.created_on,
    modified_on: worker.deployments[0]?.created_on,
    handlers: worker.crons ? ['fetch', 'scheduled'] : ['fetch'],
    routes: worker.routes ? toWireRoutes(worker) : null,
  };
}

function toWireDomains(worker: FakeWorker): object[] {
  return (worker.customDomains ?? []).map(hostname => ({
    id: createStableId(hostname),
    cert_id: createStableUuid(hostname),
    hostname,
    service: worker.name,
    environment: 'production',
    enabled: true,
    previews_enabled: false,
    zone_id: createStableId(getZoneName(hostname)),
    zone_name: getZoneName(hostname),
  }));
}

function getDeployableVersions(worker: FakeWorker): FakeWorker['versions'] {
  return worker.versions.slice(0, DEPLOYABLE_VERSION_COUNT);
}

function validateRollback(
  worker: FakeWorker,
  versionId: string,
  isForced: boolean,
): void {
  const version = getDeployableVersions(worker).find(
    ({ id }) => id === versionId,
  );
  if (!version)
    throw new ApiError(400, 10209, 'The requested version cannot be deployed.');

  const changeVersion = worker.secretsChangedInVersion ?? 0;
  const hasChangedSecrets =
    version.number < changeVersion &&
    changeVersion <= (getLiveVersionNumber(worker) ?? 0);
  if (hasChangedSecrets && !isForced)
    throw new ApiError(
      400,
      10220,
      'A secret has changed since this version was deployed.',
    );
}

export function createWorkerRouter(state: FakeState): Router {
  const router = Router();

  function authorizeWorker(request: Request, scope = READ_SCOPE): FakeWorker {
    const worker = getWorkers(authorizeAccount(state, request, scope)).find(
      ({ name }) => name === request.params.name,
    );
    if (!worker)
      throw new ApiError(
        404,
        10007,
        'This Worker does not exist on your account.',
      );
    return worker;
  }

  router.get(`${WORKERS_PATH}/scripts`, (request, response) => {
    const account = authorizeAccount(state, request, READ_SCOPE);
    sendResult(response, getWorkers(account).map(toWireScript));
  });

  router.get(`${WORKERS_PATH}/subdomain`, (request, response) => {
    const account = authorizeAccount(state, request, READ_SCOPE);
    if (!getWorkers(account).some(worker => worker.isOnWorkersDev))
      throw new ApiError(
        404,
        10007,
        'This account has no workers.dev subdomain.',
      );
    sendResult(response, { subdomain: getAccountSlug(account) });
  });

  router.get(`${WORKERS_PATH}/domains`, (request, response) => {
    const account = authorizeAccount(state, request, READ_SCOPE);
    const service = getQueryText(request, 'service');
    const workers = getWorkers(account).filter(
      ({ name }) => !service || name === service,
    );
    sendResult(response, workers.flatMap(toWireDomains));
  });

  router.get('/zones/:zoneId/workers/routes', (request, response) => {
    const zone = authorizeZone(state, request, 'workers-routes.read');
    const routes = getWorkers(zone.account)
      .flatMap(toWireRoutes)
      .filter(({ pattern }) => getZoneName(pattern) === zone.name);
    sendResult(response, routes);
  });

  router.get(`${SCRIPT_PATH}/subdomain`, (request, response) => {
    const { isOnWorkersDev = false } = authorizeWorker(request);
    sendResult(response, { enabled: isOnWorkersDev, previews_enabled: false });
  });

  router.get(`${SCRIPT_PATH}/schedules`, (request, response) => {
    const { crons = [] } = authorizeWorker(request);
    sendResult(response, { schedules: crons.map(cron => ({ cron })) });
  });

  router.get(`${SCRIPT_PATH}/settings`, (request, response) => {
    const { bindings = [] } = authorizeWorker(request);
    sendResult(response, {
      bindings,
      compatibility_date: '2026-11-02',
      compatibility_flags: ['nodejs_compat'],
      usage_model: 'standard',
    });
  });

  router.get(`${SCRIPT_PATH}/versions`, (request, response) => {
    const worker = authorizeWorker(request);
    // Cloudflare ignores paging together with `deployable`.
    const items =
      getQueryText(request, 'deployable') === 'true'
        ? getDeployableVersions(worker)
        : getPage(request, worker.versions, PAGE_SIZES).pageItems;
    sendResult(response, { items });
  });

  router.get(`${SCRIPT_PATH}/deployments`, (request, response) => {
    const { deployments } = authorizeWorker(request);
    const { pageItems, pageInfo } = getPage(request, deployments, PAGE_SIZES);
    sendResult(response, { deployments: pageItems }, pageInfo);
  });

  router.post(`${SCRIPT_PATH}/deployments`, (request, response) => {
    const worker = authorizeWorker(request, 'workers-scripts.write');
    const body = parseBody(deploymentBodySchema, request.body, 10021);
    validateRollback(
      worker,
      body.versions[0].version_id,
      getQueryText(request, 'force') === 'true',
    );
    const deployment: WireWorkerDeployment = {
      ...body,
      id: randomUUID(),
      created_on: new Date().toISOString(),
      source: 'api',
      author_email: authenticateRequest(state, request).user.email,
    };
    worker.deployments.unshift(deployment);
    sendResult(response, deployment);
  });

  return router;
}
