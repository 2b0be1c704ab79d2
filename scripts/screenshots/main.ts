import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';

import type { Language } from '@/shared/domain/text';

import { showScene } from './scene';
import { SCENES } from './scenes';
import { type NewPhone, withBrowser } from '../browser/with-browser';

interface Phone {
  width: number;
  height: number;
  language: Language;
  largeText: boolean;
}

const PHONES: Record<string, Phone> = {
  '320-fr': { width: 320, height: 640, language: 'fr', largeText: false },
  '390-en': { width: 390, height: 844, language: 'en', largeText: false },
  '390-fr-large-text': { width: 390, height: 844, language: 'fr', largeText: true },
  '430-nl': { width: 430, height: 932, language: 'nl', largeText: false },
};

const PAGES_AT_ONCE = 4;

async function captureAll(newPhone: NewPhone): Promise<void> {
  const { positionals: filters } = parseArgs({ allowPositionals: true });
  const pages = new Semaphore(PAGES_AT_ONCE);
  const shots = Object.entries(PHONES)
    .flatMap(([folder, phone]) =>
      Object.entries(SCENES).map(([name, scene]) => ({
        path: `screenshots/${folder}/${name}.png`,
        phone,
        scene,
      })),
    )
    .filter(({ path }) => filters.length === 0 || filters.some((filter) => path.includes(filter)));

  await Promise.all(
    shots.map(({ path, phone: { width, height, ...reader }, scene }) =>
      pages.runExclusive(async () => {
        const page = await newPhone({ viewport: { width, height } });
        await showScene(page, scene, reader).catch((error: unknown) => {
          console.error(`${path}: ${String(error)}`);
          process.exitCode = 1;
        });
        await page.screenshot({ path });
        await page.close();
      }),
    ),
  );
  console.log(`${shots.length} pictures in screenshots/`);
}

void withBrowser(captureAll);
