import type { FakeAccount, FakeZone } from '../state';

export type DatasetQuery = {
  filter: Record<string, unknown>;
  limit: number;
  orderBy: string[];
  /** The names of all selected fields, at any depth. */
  fieldNames: string[];
};

/** Returns rows with every field. The router applies `limit` and keeps the selected fields. */
export type Dataset<Owner> = (owner: Owner, query: DatasetQuery) => object[];

export type ZoneDatasets = Record<string, Dataset<FakeZone>>;
export type AccountDatasets = Record<string, Dataset<FakeAccount>>;

/** Fails the whole request with HTTP 200 and `errors`, as Cloudflare does. */
export class GraphqlError extends Error {}
