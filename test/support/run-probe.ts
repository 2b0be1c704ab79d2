import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the probe in a process of its own, against a server from `serveHttps`. */
export async function runProbe(server, args, { input = '', env = {} } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'sortenda-'));
  const NODE_EXTRA_CA_CERTS = join(folder, 'root.pem');
  await writeFile(NODE_EXTRA_CA_CERTS, server.certificate);

  const command = ['--import', 'tsx', 'scripts/probe/main.ts', '--origin', server.origin, ...args];
  const { exitCode, stdout, stderr } = await new Promise((resolve) => {
    const probe = execFile(
      process.execPath,
      command,
      { env: { ...process.env, NODE_EXTRA_CA_CERTS, ...env } },
      (_error, stdout, stderr) => resolve({ exitCode: probe.exitCode, stdout, stderr }),
    );
    probe.stdin.end(input);
  });
  await rm(folder, { recursive: true });

  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { exitCode, results, error: stderr.trim() };
}
