import { z } from 'zod';
import { queryTool } from './project';

const TOOL_NAME = 'expo-modules-autolinking';

const sourceSchema = z.object({ sourceDir: z.string() });

const expoModuleSchema = z.object({
  packageName: z.string(),
  projects: z.array(sourceSchema).default([]),
});

export function listExpoModules(
  platform: 'apple' | 'android',
): z.infer<typeof expoModuleSchema>[] {
  return queryTool(
    TOOL_NAME,
    ['resolve', '--platform', platform],
    z.object({ modules: z.array(expoModuleSchema) }),
  ).modules;
}

/** Returns the Gradle project directory of every autolinked Expo and React Native library. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = queryTool(
    TOOL_NAME,
    ['react-native-config', '--platform', 'android'],
    z.object({
      dependencies: z.record(
        z.string(),
        z.object({ platforms: z.object({ android: sourceSchema }) }),
      ),
    }),
  );
  return [
    ...listExpoModules('android').flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
