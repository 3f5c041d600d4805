import axios, { type AxiosAdapter } from 'axios';

/** One request and its response, as they crossed the network. */
export type Exchange = {
  method: string;
  /** Percent-encoded, and relative to the API's base URL. */
  path: string;
  query: Record<string, string>;
  /** By lower-case name. */
  headers: Record<string, string>;
  requestBody: unknown;
  status: number;
  responseBody: unknown;
};

/** Returns an adapter that appends each request to `exchanges`. Both bodies must be JSON. */
export function createRecordingAdapter(exchanges: Exchange[]): AxiosAdapter {
  const sendRequest = axios.getAdapter('http');

  return async config => {
    const url = new URL(axios.getUri(config));
    // Read before sending, because the adapter adds headers of its own.
    const headers = Object.entries(config.headers.toJSON()).map(
      ([name, value]) => [name.toLowerCase(), String(value)],
    );
    const response = await sendRequest({ ...config, proxy: false });
    exchanges.push({
      method: config.method?.toUpperCase() ?? 'GET',
      path: (url.origin + url.pathname).replace(config.baseURL ?? '', ''),
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(headers),
      requestBody: config.data && JSON.parse(config.data),
      status: response.status,
      responseBody: JSON.parse(response.data),
    });
    return response;
  };
}
