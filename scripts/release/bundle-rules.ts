import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import type { Finding } from './run-check';

const MAX_BYTECODE_MB = 6;
const ENTRY = '/index.tsx';
const TOOLING = /^\/(dev|test|scripts)\//;

const bundleSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: bundleSchema, android: bundleSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function inspectBundle(platform: string, path: string): Finding[] {
  const megabytes = statSync(path).size / 1e6;
  const modules = sourceMapSchema.parse(readJson(`${path}.map`)).sources;
  return [
    {
      rule: `${platform}: built from the production entry`,
      breaches: modules.includes(ENTRY) ? [] : [`no ${ENTRY} in the source map`],
    },
    {
      rule: `${platform}: nothing from dev/, test/ or scripts/`,
      breaches: modules.filter((module) => TOOLING.test(module)),
    },
    {
      rule: `${platform}: ${megabytes.toFixed(2)} MB of bytecode`,
      breaches: megabytes > MAX_BYTECODE_MB ? [`the limit is ${MAX_BYTECODE_MB} MB`] : [],
    },
  ];
}

/** Reads the folder that `expo export --source-maps` wrote. */
export function inspectExport(folder: string): Finding[] {
  const { fileMetadata } = metadataSchema.parse(readJson(join(folder, 'metadata.json')));
  return Object.entries(fileMetadata).flatMap(([platform, { bundle }]) =>
    inspectBundle(platform, join(folder, bundle)),
  );
}
