import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { z } from 'zod';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/theme',
  'targets',
];

/** A temporary copy of the project, so that the check leaves `ios/` and `android/` untouched. */
export const projectDirectory = mkdtempSync(
  path.join(tmpdir(), 'zonelight-prebuild-'),
);

function runTool(toolName: string, toolArguments: string[]): string {
  return execFileSync(
    path.resolve('node_modules/.bin', toolName),
    toolArguments,
    {
      cwd: projectDirectory,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APPLE_TEAM_ID: 'ABCDE12345',
      },
    },
  );
}

export function generateProject(): void {
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--no-install']);
}

export function removeProject(): void {
  rmSync(projectDirectory, { recursive: true });
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

export function queryTool<Output>(
  toolName: string,
  toolArguments: string[],
  schema: z.ZodType<Output>,
): Output {
  return schema.parse(
    JSON.parse(runTool(toolName, [...toolArguments, '--json'])),
  );
}
