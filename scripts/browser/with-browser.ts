import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import sirv from 'sirv';

import { findChromium } from './find-chromium';
import { PHONE } from './phone';

const BUILD = 'dev/dist';

/** Opens a blank page with a storage of its own. Closing the page discards both. */
export type NewPhone = (options?: BrowserContextOptions) => Promise<Page>;

/** Serves the dev build on a free port and keeps Chromium open for as long as `run` takes. */
export async function withBrowser<Result>(
  run: (newPhone: NewPhone) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(BUILD)) throw new Error(`${BUILD} is missing. Run "npm run build:dev" first.`);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = createServer(sirv(BUILD, { single: true })).listen(0, '127.0.0.1');
  try {
    await once(server, 'listening');
    const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return await run((options) => browser.newPage({ ...PHONE, baseURL, ...options }));
  } finally {
    await browser.close();
    server.close();
  }
}
