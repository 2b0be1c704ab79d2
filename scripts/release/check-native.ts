import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { inspectAndroid, inspectIos } from './native-rules';
import { runCheck, runExpo } from './run-check';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins'];

// Prebuild runs on a copy, so that the working tree and its own ios/ and android/ stay untouched.
void runCheck(async (copy) => {
  for (const input of PREBUILD_INPUTS) cpSync(input, join(copy, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  runExpo('prebuild', copy, '--no-install');
  // Expo generates no iOS project on Windows.
  const ios = process.platform === 'win32' ? [] : inspectIos(copy);
  return [...ios, ...(await inspectAndroid(copy))];
});
