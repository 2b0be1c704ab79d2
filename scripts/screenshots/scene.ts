import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { Home } from '@/shared/domain/address';
import type { Language } from '@/shared/domain/text';
import { i18n } from '@/shared/i18n';

import { GHENT, openApp } from '../browser/phone';

const NAMESPACES = [
  'common',
  'address',
  'calendar',
  'guide',
  'onboarding',
  'rewards',
  'scan',
  'settings',
] as const;

// Long enough for the stand-ins to answer and for sheets to slide in.
const SETTLE_MS = 1500;

export type MessageKey = ParseKeys<typeof NAMESPACES>;

export type Act = (page: Page, t: TFunction<typeof NAMESPACES>) => Promise<unknown>;

/** One screen in one state. */
export interface Scene {
  path?: string;
  scenario?: string;
  /** Null for a fresh install; Ghent when left out. */
  home?: Home | null;
  rows?: Record<string, string>;
  acts?: Act[];
}

export async function showScene(
  page: Page,
  { home = GHENT, scenario, acts = [], ...opening }: Scene,
  { language, largeText }: { language: Language; largeText: boolean },
): Promise<void> {
  const { id, createdAt, reminderTime } = GHENT;
  await openApp(page, {
    ...opening,
    profile: home && { ...home, id, createdAt, reminderTime, language },
    scenario: [scenario, largeText && 'large-text'].filter(Boolean).join(),
  });
  for (const act of acts) await act(page, i18n.getFixedT(language, NAMESPACES));
  await page.waitForTimeout(SETTLE_MS);
}
