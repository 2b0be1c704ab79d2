import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

import type { Finding } from './run-check';

const infoPlistSchema = z.looseObject({
  NSAppTransportSecurity: z.record(z.string(), z.unknown()).default({}),
  UIBackgroundModes: z.array(z.string()).default([]),
});

function readPlist(path: string): unknown {
  return plist.parse(readFileSync(path, 'utf8'));
}

function keysSwitchedOn(settings: object): string[] {
  return Object.entries(settings).flatMap(([key, value]) => (value ? [key] : []));
}

function forbid(rule: string, names: string[], pattern: RegExp): Finding {
  return { rule, breaches: names.filter((name) => pattern.test(name)) };
}

export function inspectIos(project: string): Finding[] {
  const info = infoPlistSchema.parse(readPlist(IOSConfig.Paths.getInfoPlistPath(project)));
  const entitlements = IOSConfig.Paths.getAllEntitlementsPaths(project).map((path) =>
    z.looseObject({}).parse(readPlist(path)),
  );
  const declared = [
    ...[info, info.NSAppTransportSecurity, ...entitlements].flatMap(keysSwitchedOn),
    ...info.UIBackgroundModes,
  ];
  return [
    // NSAllowsLocalNetworking stays: a debug build reaches the bundler through it.
    forbid('ios: no cleartext', declared, /^NSAllowsArbitraryLoads|^NSExceptionDomains$/),
    forbid('ios: no cloud backup', declared, /icloud|ubiquity/),
    {
      rule: 'ios: storage is left out of backups',
      breaches: info.RCTAsyncStorageExcludeFromBackup === false ? ['it is included'] : [],
    },
    forbid('ios: no microphone', declared, /^NSMicrophone/),
    forbid('ios: no background location', declared, /^NSLocationAlways|^location$/),
    forbid('ios: no push', declared, /^aps-environment$|^remote-notification$/),
  ];
}

export async function inspectAndroid(project: string): Promise<Finding[]> {
  const { Manifest, Paths } = AndroidConfig;
  const file = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(project),
  );
  const settings = { 'android:allowBackup': 'true', ...Manifest.getMainApplicationOrThrow(file).$ };
  const declared = [
    ...Object.entries(settings).flatMap(([name, value]) => (value === 'false' ? [] : [name])),
    ...(file.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
  ];
  return [
    forbid('android: no cleartext', declared, /usesCleartextTraffic|networkSecurityConfig/),
    forbid('android: no cloud backup', declared, /allowBackup/),
    forbid('android: no microphone', declared, /RECORD_AUDIO/),
    forbid('android: no background location', declared, /(BACKGROUND|SERVICE)_LOCATION/),
    forbid('android: no drawing over other apps', declared, /SYSTEM_ALERT_WINDOW/),
  ];
}
