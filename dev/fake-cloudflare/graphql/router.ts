import { Router } from 'express';
import { getOperationAST, parse, type FieldNode } from 'graphql';
import { z } from 'zod';
import { authenticateRequest, hasScope } from '../access';
import { parseBody } from '../envelope';
import type { FakeCredential, FakeState } from '../state';
import { GraphqlError, type Dataset } from './dataset';
import { FIREWALL_DATASETS } from './firewallDatasets';
import {
  getArguments,
  listFieldNames,
  projectValue,
  resolveFields,
} from './selection';
import { STORAGE_DATASETS } from './storageDatasets';
import { TRAFFIC_DATASETS } from './trafficDatasets';
import { WORKER_DATASETS } from './workerDatasets';

const MAX_ZONES_PER_REQUEST = 10;

const requestSchema = z.object({
  query: z.string(),
  variables: z.record(z.string(), z.unknown()).default({}),
});

const scopeArgumentsSchema = z.object({
  filter: z
    .strictObject({
      zoneTag: z.string(),
      zoneTag_in: z.array(z.string()),
      accountTag: z.string(),
    })
    .partial(),
});

const datasetArgumentsSchema = z.strictObject({
  filter: z.looseObject({}),
  limit: z.int().min(1).max(10_000),
  orderBy: z.array(z.string()).default([]),
});

type Context = {
  state: FakeState;
  credential: FakeCredential;
  variables: Record<string, unknown>;
};

function parseArguments<Value>(
  schema: z.ZodType<Value>,
  field: FieldNode,
  { variables }: Context,
): Value {
  const result = schema.safeParse(getArguments(field, variables));
  if (!result.success)
    throw new GraphqlError(
      `error parsing args for "${field.name.value}": ${z.prettifyError(result.error)}`,
    );
  return result.data;
}

function resolveOwner<Owner extends { id: string }>(
  owner: Owner,
  datasets: Record<string, Dataset<Owner>>,
  node: FieldNode,
  context: Context,
): object {
  return resolveFields(node, field => {
    const name = field.name.value;
    if (name === 'zoneTag' || name === 'accountTag') return owner.id;
    const dataset = datasets[name];
    if (!dataset) throw new GraphqlError(`unknown field "${name}"`);

    const query = {
      ...parseArguments(datasetArgumentsSchema, field, context),
      fieldNames: listFieldNames(field),
    };
    return projectValue(dataset(owner, query).slice(0, query.limit), field);
  });
}

function resolveZones(field: FieldNode, context: Context): object[] {
  const { state, credential } = context;
  const { filter } = parseArguments(scopeArgumentsSchema, field, context);
  const zoneIds = filter.zoneTag_in ?? [filter.zoneTag];
  if (zoneIds.length > MAX_ZONES_PER_REQUEST)
    throw new GraphqlError('error parsing args: too many zones requested');

  return zoneIds.map(zoneId => {
    const zone = state.zones.find(
      ({ id, account }) =>
        id === zoneId && credential.accountIds.includes(account.id),
    );
    if (!zone || !hasScope(credential, 'analytics.read'))
      throw new GraphqlError(`zones ['${zoneId}'] are not authorized`);
    return resolveOwner(
      zone,
      { ...TRAFFIC_DATASETS, ...FIREWALL_DATASETS },
      field,
      context,
    );
  });
}

function resolveAccounts(field: FieldNode, context: Context): object[] {
  const { state, credential } = context;
  const { filter } = parseArguments(scopeArgumentsSchema, field, context);
  const account = state.accounts.find(
    ({ id }) => id === filter.accountTag && credential.accountIds.includes(id),
  );
  if (!account || !hasScope(credential, 'account-analytics.read'))
    throw new GraphqlError('not authorized for that account');
  return [
    resolveOwner(
      account,
      { ...WORKER_DATASETS, ...STORAGE_DATASETS },
      field,
      context,
    ),
  ];
}

export function createGraphqlRouter(state: FakeState): Router {
  const router = Router();

  router.post('/graphql', (request, response) => {
    const credential = authenticateRequest(state, request);
    const { query, variables } = parseBody(requestSchema, request.body, 1001);
    const context = { state, credential, variables };
    try {
      const data = resolveFields(getOperationAST(parse(query)) ?? {}, viewer =>
        resolveFields(viewer, field =>
          field.name.value === 'zones'
            ? resolveZones(field, context)
            : resolveAccounts(field, context),
        ),
      );
      response.json({ data, errors: null });
    } catch (error) {
      if (!(error instanceof GraphqlError)) throw error;
      response.json({
        data: null,
        errors: [{ message: error.message, path: null }],
      });
    }
  });

  return router;
}
