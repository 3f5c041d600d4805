import { DEV_PORTS } from '../ports';
import { startFakeCloudflare } from './server';

// It listens on every interface, so that a phone on the same network can reach it.
void startFakeCloudflare({ port: DEV_PORTS.cloudflare, host: '0.0.0.0' }).then(
  ({ origin }) => console.log(`Listening on ${origin}`),
);
