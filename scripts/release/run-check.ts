import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Finding {
  rule: string;
  /** Whatever breaks the rule: nothing, when it holds. */
  breaches: string[];
}

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Lends `inspect` a scratch folder, prints what it finds, and fails the process on a breach. */
export async function runCheck(
  inspect: (folder: string) => Finding[] | Promise<Finding[]>,
): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'sortenda-'));
  try {
    for (const { rule, breaches } of await inspect(folder)) {
      if (breaches.length === 0) {
        console.log(`ok      ${rule}`);
      } else {
        console.error(`FAILED  ${rule}: ${breaches.join(', ')}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
}
