import { once } from 'node:events';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { ApiError, sendApiError } from './envelope';
import { injectFaults } from './faults';
import { createFixtures } from './fixtures/createFixtures';
import { createGraphqlRouter } from './graphql/router';
import { enforceRateLimit } from './rateLimit';
import { createAccessRuleRouter } from './routes/accessRules';
import { createAuditLogRouter } from './routes/auditLogs';
import { createCertificateRouter } from './routes/certificates';
import { createControlRouter } from './routes/control';
import { createDnsRecordRouter } from './routes/dnsRecords';
import { createDnssecRouter } from './routes/dnssec';
import { createIdentityRouter } from './routes/identity';
import { createInsightRouter } from './routes/insights';
import { createOauthRouter } from './routes/oauth';
import { createPagesRouter } from './routes/pages';
import { createPurgeRouter } from './routes/purge';
import { createStorageRouter } from './routes/storage';
import { createWorkerRouter } from './routes/workers';
import { createZoneRouter } from './routes/zones';
import { createZoneSettingRouter } from './routes/zoneSettings';
import type { FakeState, LoggedRequest } from './state';

const API_PATH = '/client/v4';
const MAX_LOGGED_REQUESTS = 10_000;

const ROUTER_FACTORIES = [
  createIdentityRouter,
  createZoneRouter,
  createDnsRecordRouter,
  createZoneSettingRouter,
  createCertificateRouter,
  createDnssecRouter,
  createPurgeRouter,
  createAuditLogRouter,
  createInsightRouter,
  createAccessRuleRouter,
  createWorkerRouter,
  createPagesRouter,
  createStorageRouter,
  createGraphqlRouter,
];

export type FakeCloudflare = {
  /** Serves the OAuth endpoints, which Cloudflare has on its dashboard host. */
  origin: string;
  apiUrl: string;
  state: FakeState;
  stop: () => Promise<void>;
};

function logAndDelayRequest(state: FakeState): RequestHandler {
  return (request, response, next) => {
    const { method, query, body } = request;
    const entry: LoggedRequest = {
      method,
      path: request.path.replace(API_PATH, ''),
      query: { ...query },
      body,
      startedAt: performance.now(),
    };
    state.requests.push(entry);
    if (state.requests.length > MAX_LOGGED_REQUESTS) state.requests.shift();
    response.on('finish', () => {
      entry.finishedAt = performance.now();
    });
    if (state.latencyMs > 0) setTimeout(next, state.latencyMs);
    else next();
  };
}

function createApp(state: FakeState): Express {
  const app = express();
  app.disable('etag');
  // Cloudflare sends no CORS headers; the fake does, for the browser preview.
  app.use(cors({ exposedHeaders: ['Retry-After', 'Ratelimit'], maxAge: 3600 }));
  app.use(express.json({ limit: '20mb' }), express.urlencoded());
  app.use('/control', createControlRouter(state));
  app.use(logAndDelayRequest(state), injectFaults(state));
  app.use('/oauth2', createOauthRouter(state));
  app.use(
    API_PATH,
    enforceRateLimit(),
    ROUTER_FACTORIES.map(createRouter => createRouter(state)),
  );
  app.use(request => {
    throw new ApiError(
      404,
      7003,
      `Could not route to ${request.path}, perhaps your object identifier is invalid?`,
    );
  });
  app.use(sendApiError);
  return app;
}

/** Starts a server with fresh fixtures. By default it listens on a free loopback port. */
export async function startFakeCloudflare({
  port = 0,
  host = '127.0.0.1',
} = {}): Promise<FakeCloudflare> {
  const state = createFixtures();
  const server = createApp(state).listen(port, host);
  await once(server, 'listening');

  const address = server.address();
  if (!address || typeof address === 'string')
    throw new Error('The fake Cloudflare server has no TCP address');
  const origin = `http://127.0.0.1:${address.port}`;
  return {
    origin,
    apiUrl: origin + API_PATH,
    state,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
