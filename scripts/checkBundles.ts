import assert from 'node:assert/strict';
import { exportBundle, MAX_BYTECODE_BYTES, PLATFORMS } from './exportBundle';

// Fails if a production bundle holds development code or exceeds its size budget.
for (const platform of PLATFORMS) {
  const { sizeBytes, sources } = exportBundle(platform);
  console.log(
    `${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB`,
  );
  assert(
    sources.includes('/src/root.tsx'),
    'Expected source paths relative to the project root',
  );
  assert.deepEqual(
    sources.filter(source => source.startsWith('/dev/')),
    [],
    `The ${platform} bundle contains modules from dev/`,
  );
  assert(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}
