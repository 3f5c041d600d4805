import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { z } from 'zod';
import { listExpoModules } from './autolinking';
import { queryTool, readProjectFile } from './project';

const XCODE_PROJECT = 'ios/Zonelight.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Zonelight/Info.plist';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** Returns the first capture group of each match of `pattern`, without duplicates. */
function listCaptures(text: string, pattern: RegExp): string[] {
  return [
    ...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? [])),
  ];
}

function listPlistKeys(plistPath: string): string[] {
  return listCaptures(readProjectFile(plistPath), /<key>(.+?)<\/key>/g);
}

/** Reads the string, or the array of strings, under `key`. */
function readPlistStrings(plistPath: string, key: string): string[] {
  const entryPattern = new RegExp(
    `<key>${key}</key>\\s*<(array|string)>.*?</\\1>`,
    's',
  );
  const entry = entryPattern.exec(readProjectFile(plistPath))?.[0] ?? '';
  return listCaptures(entry, /<string>(.+?)<\/string>/g);
}

function listBuildSettingValues(name: string): string[] {
  return listCaptures(
    readProjectFile(XCODE_PROJECT),
    new RegExp(`\\b${name} = "?(.+?)"?;`, 'g'),
  ).sort();
}

export function registerIosChecks(): void {
  it('embeds a WidgetKit extension target', () => {
    assert.deepEqual(listBuildSettingValues('productType'), [
      'com.apple.product-type.app-extension',
      'com.apple.product-type.application',
    ]);
    assert.match(
      readProjectFile(XCODE_PROJECT),
      /ZonelightWidget\.appex in Embed/,
    );
    assert.deepEqual(
      readPlistStrings(
        'targets/widget/Info.plist',
        'NSExtensionPointIdentifier',
      ),
      ['com.apple.widgetkit-extension'],
    );
  });

  it('compiles the shared intent files into the app target', () => {
    assert.match(
      readProjectFile(XCODE_PROJECT),
      /_shared\/ZoneKeyTransformer\.swift/,
    );
  });

  it('gives both targets only the App Group, which is also their keychain group', () => {
    const { appGroup } = queryTool(
      'expo',
      ['config'],
      z.object({ extra: z.object({ appGroup: z.string() }) }),
    ).extra;
    const entitlementPaths = listBuildSettingValues('CODE_SIGN_ENTITLEMENTS');

    assert.equal(entitlementPaths.length, 2);
    for (const entitlementPath of entitlementPaths) {
      const plistPath = `ios/${entitlementPath}`;
      assert.deepEqual(listPlistKeys(plistPath), [APP_GROUPS_KEY]);
      assert.deepEqual(readPlistStrings(plistPath, APP_GROUPS_KEY), [appGroup]);
    }
  });

  it('uses the bundle identifiers from which AppGroup.swift derives the group', () => {
    const [appId, extensionId] = listBuildSettingValues(
      'PRODUCT_BUNDLE_IDENTIFIER',
    );
    assert.equal(extensionId, `${appId}.widget`);
    assert.deepEqual(
      readPlistStrings('ios/Zonelight/Zonelight.entitlements', APP_GROUPS_KEY),
      [`group.${appId}`],
    );
  });

  it('reads the keychain service that the app writes', () => {
    const [service] = listCaptures(
      readFileSync('src/nativeServices.ts', 'utf8'),
      /keychainService: '(.+?)'/g,
    );
    assert.match(
      readProjectFile('targets/widget/Keychain.swift'),
      new RegExp(`"${service}:no-auth"`),
    );
  });

  it('permits the background task', () => {
    assert.ok(
      readPlistStrings(INFO_PLIST, 'UIBackgroundModes').includes('processing'),
    );
    assert.deepEqual(
      readPlistStrings(INFO_PLIST, 'BGTaskSchedulerPermittedIdentifiers'),
      ['com.expo.modules.backgroundtask.processing'],
    );
  });

  it('explains the use of Face ID', () => {
    const [description = ''] = readPlistStrings(
      INFO_PLIST,
      'NSFaceIDUsageDescription',
    );
    assert.match(description, /^Zonelight uses Face ID/);
  });

  it('requests no unused permission', () => {
    assert.deepEqual(
      listPlistKeys(INFO_PLIST).filter(key => key.endsWith('UsageDescription')),
      ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'],
    );
  });

  it('removes the development client’s local network permission from release builds', () => {
    assert.match(
      readProjectFile(XCODE_PROJECT),
      /Strip Local Network Keys for Release/,
    );
  });

  it('autolinks both local modules and the App Group storage', () => {
    const packageNames = listExpoModules('apple').map(
      ({ packageName }) => packageName,
    );
    for (const name of [
      'store-billing',
      'widget-configurations',
      '@bacons/apple-targets',
    ])
      assert.ok(packageNames.includes(name), `${name} is not autolinked`);
  });
}
