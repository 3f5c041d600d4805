import { z } from 'zod';
import type { CloudflareClient } from './client';
import {
  getComputePath,
  type Binding,
  type ComputeReference,
  type VariableValues,
} from './compute';
import { encodePath } from './encodePath';
import { createListSchema, optionalString } from './optionalFields';

export type WorkerSummary = ComputeReference & {
  kind: 'worker';
  lastDeployedAt?: string;
  /** Route patterns. Undefined when Cloudflare leaves them out of the list. */
  routes?: string[];
};

export type WorkerSettings = {
  bindings: Binding[];
  compatibilityDate?: string;
  compatibilityFlags: string[];
};

const scriptSchema = z.object({
  id: z.string(),
  modified_on: optionalString,
  routes: z.array(z.object({ pattern: z.string() })).nullish(),
});

const bindingSchema = z
  .object({
    name: z.string(),
    type: z.string(),
    // The fields that can name the bound resource, most readable first.
    bucket_name: optionalString,
    service: optionalString,
    queue_name: optionalString,
    class_name: optionalString,
    dataset: optionalString,
    index_name: optionalString,
    namespace_id: optionalString,
    database_id: optionalString,
    id: optionalString,
  })
  .transform(({ name, type, ...targets }): Binding => ({
    name,
    type,
    target: Object.values(targets).find(Boolean),
  }));

const settingsSchema = z
  .object({
    bindings: createListSchema(bindingSchema),
    compatibility_date: optionalString,
    compatibility_flags: createListSchema(z.string()),
  })
  .transform((settings): WorkerSettings => ({
    bindings: settings.bindings,
    compatibilityDate: settings.compatibility_date,
    compatibilityFlags: settings.compatibility_flags,
  }));

const variablesSchema = z.object({
  bindings: createListSchema(
    z.object({
      name: z.string(),
      type: z.string(),
      text: optionalString,
      json: z.unknown().optional(),
    }),
  ),
});

const schedulesSchema = z.object({
  schedules: createListSchema(z.object({ cron: z.string() })),
});

export async function listWorkers(
  client: CloudflareClient,
  accountId: string,
  signal?: AbortSignal,
): Promise<WorkerSummary[]> {
  const { result } = await client.sendRequest({
    path: encodePath`/accounts/${accountId}/workers/scripts`,
    permission: 'workers',
    schema: z.array(scriptSchema),
    signal,
  });
  return result.map(script => ({
    accountId,
    kind: 'worker',
    name: script.id,
    lastDeployedAt: script.modified_on,
    routes: script.routes?.map(route => route.pattern),
  }));
}

export async function getWorkerSettings(
  client: CloudflareClient,
  worker: ComputeReference,
  signal?: AbortSignal,
): Promise<WorkerSettings> {
  const { result } = await client.sendRequest({
    path: `${getComputePath(worker)}/settings`,
    permission: 'workers',
    schema: settingsSchema,
    signal,
  });
  return result;
}

export async function getWorkerVariables(
  client: CloudflareClient,
  worker: ComputeReference,
  signal?: AbortSignal,
): Promise<VariableValues> {
  const { result } = await client.sendRequest({
    path: `${getComputePath(worker)}/settings`,
    permission: 'workers',
    schema: variablesSchema,
    signal,
  });
  const values: VariableValues = {};
  for (const { name, type, text = '', json } of result.bindings) {
    if (type === 'plain_text') values[name] = text;
    if (type === 'json') values[name] = JSON.stringify(json);
  }
  return values;
}

/** Returns cron expressions, which Cloudflare evaluates in UTC. */
export async function listWorkerSchedules(
  client: CloudflareClient,
  worker: ComputeReference,
  signal?: AbortSignal,
): Promise<string[]> {
  const { result } = await client.sendRequest({
    path: `${getComputePath(worker)}/schedules`,
    permission: 'workers',
    schema: schedulesSchema,
    signal,
  });
  return result.schedules.map(schedule => schedule.cron);
}
