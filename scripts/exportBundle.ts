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

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BYTECODE_BYTES = 6_500_000;
// Hermes ships no compiler for Linux on Arm.
export const HAS_BYTECODE_COMPILER =
  process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type Bundle = { sizeBytes: number; sources: string[] };

/** Exports the production entry for `platform`: as bytecode, or as JavaScript without `HAS_BYTECODE_COMPILER`. */
export function exportBundle(platform: (typeof PLATFORMS)[number]): Bundle {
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
  return { sizeBytes: size, sources };
}
