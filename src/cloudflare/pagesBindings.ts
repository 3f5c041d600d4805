import { z } from 'zod';
import type { Binding, VariableValues } from './compute';
import { optionalString } from './optionalFields';

/** The maps of a deployment config, each with its Workers binding type and the field that names its resource. */
const BINDING_MAPS = [
  { key: 'kv_namespaces', type: 'kv_namespace', targetField: 'namespace_id' },
  { key: 'r2_buckets', type: 'r2_bucket', targetField: 'name' },
  { key: 'd1_databases', type: 'd1', targetField: 'id' },
  { key: 'services', type: 'service', targetField: 'service' },
  { key: 'queue_producers', type: 'queue', targetField: 'name' },
  {
    key: 'durable_object_namespaces',
    type: 'durable_object_namespace',
    targetField: 'namespace_id',
  },
  {
    key: 'analytics_engine_datasets',
    type: 'analytics_engine',
    targetField: 'dataset',
  },
  { key: 'hyperdrive_bindings', type: 'hyperdrive', targetField: 'id' },
  { key: 'vectorize_bindings', type: 'vectorize', targetField: 'index_name' },
  {
    key: 'mtls_certificates',
    type: 'mtls_certificate',
    targetField: 'certificate_id',
  },
  { key: 'ai_bindings', type: 'ai' },
  { key: 'browsers', type: 'browser' },
];

const bindingMapSchema = z
  .record(
    z.string(),
    z.record(z.string(), optionalString.catch(undefined)).nullable(),
  )
  .catch({});

const variableSchema = z.object({
  type: optionalString,
  value: optionalString,
});

const configSchema = z
  .looseObject({
    env_vars: z.record(z.string(), variableSchema.nullable()).nullish(),
  })
  .nullish();

type DeploymentConfig = z.infer<typeof configSchema>;

export const deploymentConfigsSchema = z
  .object({ production: configSchema, preview: configSchema })
  .nullish();

export function getConfigBindings(config: DeploymentConfig): Binding[] {
  const resources = BINDING_MAPS.flatMap(({ key, type, targetField }) =>
    Object.entries(bindingMapSchema.parse(config?.[key])).map(
      ([name, fields]) => ({
        name,
        type,
        target: targetField && fields?.[targetField],
      }),
    ),
  );
  const variables = Object.entries(config?.env_vars ?? {})
    .filter(([, variable]) => variable !== null)
    .map(([name, variable]) => ({
      name,
      // A variable of an unknown type is treated as a secret.
      type: variable?.type === 'plain_text' ? 'plain_text' : 'secret_text',
    }));
  return [...resources, ...variables];
}

export function getConfigVariables(config: DeploymentConfig): VariableValues {
  const values: VariableValues = {};
  for (const [name, variable] of Object.entries(config?.env_vars ?? {})) {
    if (variable?.type === 'plain_text') values[name] = variable.value ?? '';
  }
  return values;
}
