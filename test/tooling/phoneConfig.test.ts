import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('the phone apps ask for what they use and no more, in both languages, and open madang:// links', async () => {
  const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse((await promisify(execFile)(process.execPath, command, { env })).stdout);
  const { ios, android } = config._internal.modResults;

  const purposesIn = (texts) =>
    Object.keys(texts)
      .flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [])
      .sort();
  const purposes = ['Camera', 'Contacts', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary', 'PhotoLibraryAdd'];
  expect([purposesIn(ios.infoPlist), purposesIn(config.locales.ko.ios)]).toEqual([purposes, purposes]);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('madang');

  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const kept = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CONTACTS',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(JSON.stringify(application)).toContain('"android:scheme":"madang"');
});
