import type { SchemaNode } from './jsonSchema';
import type { RestException } from './restContract';

const ACCESS_RULES_PATH = '/zones/{zone_id}/firewall/access_rules/rules';

function allowNull(schema: SchemaNode): SchemaNode {
  return { anyOf: [schema, { type: 'null' }] };
}

/** The points at which Cloudflare's OpenAPI document rejects what the service accepts or returns. */
export const EXCEPTIONS: RestException[] = [
  {
    direction: 'response',
    location: 'dns-records_comment',
    reason: 'A record without a comment is returned with a null comment.',
    amendSchema: allowNull,
  },
  {
    direction: 'response',
    location: 'dns-records_dns-record-response',
    reason: 'Only structured types, such as SRV, are returned with data.',
    amendSchema: schema => ({
      ...schema,
      required: schema.required?.filter(name => name !== 'data'),
      anyOf: [
        { required: ['data'] },
        { $ref: '#/components/schemas/dns-records_dns-record-without-data' },
      ],
    }),
  },
  ...(['request', 'response'] as const).map((direction): RestException => ({
    direction,
    location: 'dns-records_MXRecord.allOf[1].content',
    reason: 'The target "." is accepted: it is the null MX of RFC 7505.',
    amendSchema: schema => ({ anyOf: [schema, { enum: ['.'] }] }),
  })),
  {
    direction: 'request',
    location: 'dns-records_settings',
    reason:
      'A CNAME takes flatten_cname in the same object as the settings that all types share.',
    amendSchema: schema => ({
      ...schema,
      properties: { ...schema.properties, flatten_cname: { type: 'boolean' } },
    }),
  },
  {
    direction: 'request',
    location: 'zones_zone_settings_single_request.oneOf[0]',
    reason:
      'A setting is changed with a body of only value. The branch for enabled requires nothing, so it would match too.',
    amendSchema: schema => ({ ...schema, required: ['enabled'] }),
  },
  {
    direction: 'request',
    location: 'zones_setting_value',
    reason:
      'The path selects the setting. Many settings take "on" and "off", so those match more than one branch.',
    amendSchema: ({ oneOf, ...schema }) => ({ ...schema, anyOf: oneOf }),
  },
  ...['since', 'before'].map((name): RestException => ({
    direction: 'request',
    location: `GET /accounts/{account_id}/logs/audit query.${name}`,
    reason:
      'An RFC 3339 timestamp is accepted as well as a date, as the description of the parameter states.',
    amendSchema: schema => ({
      anyOf: [schema, { ...schema, format: 'date-time' }],
    }),
  })),
  ...[
    `GET ${ACCESS_RULES_PATH}`,
    `POST ${ACCESS_RULES_PATH}`,
    `DELETE ${ACCESS_RULES_PATH}/{rule_id}`,
  ].map((location): RestException => ({
    location,
    reason:
      'A token with the Firewall Services permission suffices. The document demands a global key with it.',
    authHeaderSets: [['authorization']],
  })),
  ...['canonical_deployment', 'latest_deployment'].map(
    (name): RestException => ({
      direction: 'response',
      location: `pages_project.${name}`,
      reason:
        'It is null until the project is first deployed. The document marks only one allOf branch as nullable.',
      amendSchema: allowNull,
    }),
  ),
  {
    direction: 'response',
    location: 'd1_jurisdiction-nullable',
    reason:
      'It is null for a database without a jurisdiction. The document marks it as nullable, but its enum lacks null.',
    amendSchema: allowNull,
  },
];
