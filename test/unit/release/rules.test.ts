import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import plist from '@expo/plist';

import { inspectExport } from '../../../scripts/release/bundle-rules';
import { inspectAndroid, inspectIos } from '../../../scripts/release/native-rules';

const folder = mkdtempSync(join(tmpdir(), 'sortenda-'));

afterAll(() => rmSync(folder, { recursive: true }));

function write(path, content) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}

const breachesIn = (findings) => findings.flatMap(({ breaches }) => breaches);

test('refuses a bundle that is too large, holds a stand-in or has another entry', () => {
  const fileMetadata = { ios: { bundle: 'ios.hbc' }, android: { bundle: 'android.hbc' } };
  const sources = ['/index.tsx', '/dev/services.ts', '/node_modules/library/test/index.js'];
  write('metadata.json', JSON.stringify({ fileMetadata }));
  write('ios.hbc', Buffer.alloc(6_000_000));
  write('ios.hbc.map', JSON.stringify({ sources }));
  write('android.hbc', Buffer.alloc(6_000_001));
  write('android.hbc.map', JSON.stringify({ sources: ['/test/support/rounds.ts'] }));

  expect(breachesIn(inspectExport(folder))).toEqual([
    '/dev/services.ts',
    'no /index.tsx in the source map',
    '/test/support/rounds.ts',
    'the limit is 6 MB',
  ]);
});

test('names each right that an iOS project must not have', () => {
  write('ios/App/AppDelegate.swift', '');
  write('ios/App/App.entitlements', plist.build({ 'aps-environment': 'development' }));
  write(
    'ios/App/Info.plist',
    plist.build({
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true, NSAllowsLocalNetworking: true },
      NSCameraUsageDescription: 'For photos',
      NSMicrophoneUsageDescription: 'For sound',
      UIBackgroundModes: ['processing', 'location'],
    }),
  );

  expect(breachesIn(inspectIos(folder))).toEqual([
    'NSAllowsArbitraryLoads',
    'NSMicrophoneUsageDescription',
    'location',
    'aps-environment',
  ]);
});

test('names each right that an Android project must not have, backup being the default', async () => {
  write(
    'android/app/src/main/AndroidManifest.xml',
    `<manifest>
      <uses-permission android:name="android.permission.ACCESS_BACKGROUND_LOCATION" />
      <uses-permission android:name="android.permission.RECORD_AUDIO" />
      <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
      <application android:name=".MainApplication" android:usesCleartextTraffic="true" />
    </manifest>`,
  );

  expect(breachesIn(await inspectAndroid(folder))).toEqual([
    'android:usesCleartextTraffic',
    'android:allowBackup',
    'android.permission.RECORD_AUDIO',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
  ]);
});
