import { readFile } from 'node:fs/promises';

import { answerPhoto } from '@/shared/domain/sorting';
import { classifierAt } from '@/shared/services/sort-classifier/configured-classifier';

import type { Probe } from './command';
import { concerning } from './failure';
import { languageSchema, placeSchema, readOptions } from './input';

const PHOTO_OPTIONS = { postcode: placeSchema, language: languageSchema };

export async function photo({ http, options, files, print }: Probe): Promise<void> {
  const { postcode: place, language } = readOptions(PHOTO_OPTIONS, options);
  const baseUrl = process.env.EXPO_PUBLIC_PHOTO_URL || options.origin;
  if (!baseUrl) throw new Error('No photo endpoint: set EXPO_PUBLIC_PHOTO_URL or pass --origin');
  if (files.length === 0) throw new Error('Name at least one JPEG file');

  const classifier = classifierAt(http, baseUrl);

  for (const file of files) {
    await concerning(file, async () => {
      const classification = await classifier.classify(await readFile(file, 'base64'), language);
      const { rule, ...answer } = answerPhoto(classification, { place, language });
      print({ file, ...answer, note: rule?.note, classification });
    });
  }
}
