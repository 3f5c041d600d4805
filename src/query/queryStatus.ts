/** The part of a query result that the state components render. A hook that combines queries returns this. */
export type QueryStatus<Data> = {
  data: Data | undefined;
  error: Error | null;
  /** Epoch milliseconds; 0 when nothing has been fetched. */
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};
