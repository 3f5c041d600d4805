import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

const MAX_BYTECODE_BYTES = 6_500_000;
// Hermes ships no compiler for Linux on Arm.
const HAS_BYTECODE_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports the production entry for `platform`, and fails if it holds development code or exceeds its size budget. */
function checkBundle(platform: 'ios' | 'android'): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'zonelight-export-'));
  const bytecodeArguments = HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode'];
  execFileSync('npx', [
    'expo',
    'export',
    '--platform',
    platform,
    '--source-maps',
    'external',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);

  const bundleDirectory = path.join(
    outputDirectory,
    '_expo/static/js',
    platform,
  );
  const mapName = readdirSync(bundleDirectory).find(name =>
    name.endsWith('.map'),
  );
  assert(mapName, `The ${platform} export has no source map`);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')),
  );
  const { size } = statSync(
    path.join(bundleDirectory, path.basename(mapName, '.map')),
  );
  rmSync(outputDirectory, { recursive: true });

  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`,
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
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}

checkBundle('ios');
checkBundle('android');
