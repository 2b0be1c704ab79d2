import { type HttpClient, httpsUrlSchema } from '../http';
import { createChatClassifier } from './chat-classifier';
import type { SortClassifier } from './sort-classifier';

/** Null unless the publisher set an https photo endpoint. */
export function configuredClassifier(http: HttpClient): SortClassifier | null {
  const { data: baseUrl } = httpsUrlSchema.safeParse(process.env.EXPO_PUBLIC_PHOTO_URL);
  return baseUrl ? classifierAt(http, baseUrl) : null;
}

export function classifierAt(http: HttpClient, baseUrl: string): SortClassifier {
  return createChatClassifier(http, {
    baseUrl,
    // A server that holds one model ignores its name.
    model: process.env.EXPO_PUBLIC_PHOTO_MODEL || 'default',
    apiKey: process.env.EXPO_PUBLIC_PHOTO_KEY,
  });
}
