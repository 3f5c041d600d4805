import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { listAndroidLibraryDirectories, listExpoModules } from './autolinking';
import { projectDirectory, readProjectFile } from './project';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const APP_DIRECTORY = path.join(projectDirectory, 'android/app');

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  // expo-screen-capture registers a callback at launch, which throws without this permission.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];

function getManifestPath(gradleDirectory: string): string {
  return path.join(gradleDirectory, 'src/main/AndroidManifest.xml');
}

function hasPermissions(manifestPath: string): boolean {
  return (
    existsSync(manifestPath) &&
    readFileSync(manifestPath, 'utf8').includes('<uses-permission')
  );
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return getMainApplicationOrThrow(
    await readAndroidManifestAsync(getManifestPath(APP_DIRECTORY)),
  );
}

/** Merges the app's manifest with those of its npm libraries. Maven dependencies are not available to this check. */
async function listRequestedPermissions(): Promise<string[]> {
  const manifests = await Promise.all(
    [APP_DIRECTORY, ...listAndroidLibraryDirectories()]
      .map(getManifestPath)
      .filter(hasPermissions)
      .map(readAndroidManifestAsync),
  );
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const names = new Set(entries.map(entry => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

export function registerAndroidChecks(): void {
  it('declares the widget receiver', async () => {
    const { receiver = [] } = await readApplication();
    assert.deepEqual(
      receiver.map(({ $ }) => $['android:name']),
      ['.widget.Traffic'],
    );
  });

  it('makes the widget resizable and configurable', () => {
    const provider = readProjectFile(
      'android/app/src/main/res/xml/widgetprovider_traffic.xml',
    );
    assert.match(provider, /android:resizeMode="horizontal\|vertical"/);
    assert.match(
      provider,
      /android:configure=".+\.WidgetConfigurationActivity"/,
    );
  });

  it('excludes secrets from backups', async () => {
    const { $: attributes } = await readApplication();
    assert.equal(
      attributes['android:fullBackupContent'],
      '@xml/secure_store_backup_rules',
    );
    assert.equal(
      attributes['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it('requests no unused permission', async () => {
    assert.deepEqual(await listRequestedPermissions(), EXPECTED_PERMISSIONS);
  });

  it('raises the AsyncStorage size limit', () => {
    assert.match(
      readProjectFile('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });

  it('autolinks the billing module', () => {
    assert.ok(
      listExpoModules('android').some(
        ({ packageName }) => packageName === 'store-billing',
      ),
    );
  });
}
