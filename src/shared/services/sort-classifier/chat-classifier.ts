import { z } from 'zod';

import type { Classification } from '@/shared/domain/sorting';
import { SORT_STREAM_IDS } from '@/shared/domain/streams';

import { hasStatus, type HttpClient, httpsUrl, readJson } from '../http';
import { ServiceError } from '../service-error';
import { ALTERNATIVE_COUNT, chatRequest, MAX_NAME_LENGTH } from './chat-request';
import type { SortClassifier } from './sort-classifier';

const DEADLINE_MS = 10_000;
const MAX_REPLY_BYTES = 100_000;

interface ChatEndpoint {
  /** An https URL, with or without the closing `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

const choiceSchema = z.object({
  finish_reason: z.literal('stop', 'the answer was cut off'),
  message: z.object({
    refusal: z.literal('', 'the model refused').nullish(),
    content: z.string().min(1, 'the answer is empty'),
  }),
});

const contentSchema = z
  .object({ choices: z.tuple([choiceSchema], z.unknown()) })
  .transform(({ choices }) => choices[0].message.content);

const nameSchema = z.string().trim().max(MAX_NAME_LENGTH);

const answerSchema = z
  .object({
    itemName: nameSchema,
    searchTerm: nameSchema,
    streamId: z.enum(SORT_STREAM_IDS),
    confidencePercent: z.int().min(0).max(100),
    alternatives: z.array(z.enum(SORT_STREAM_IDS)).max(ALTERNATIVE_COUNT),
  })
  .transform(
    ({ itemName, searchTerm, streamId, confidencePercent, alternatives }): Classification => ({
      itemName: itemName || searchTerm,
      searchTerm,
      streamId,
      confidence: confidencePercent / 100,
      alternatives: [...new Set(alternatives)].filter((other) => other !== streamId),
    }),
  );

/** Throws if the base URL is not https. */
export function createChatClassifier(
  http: HttpClient,
  { baseUrl, model, apiKey }: ChatEndpoint,
): SortClassifier {
  const url = httpsUrl(baseUrl);
  url.pathname = url.pathname.replace(/(?:\/v1)?\/*$/, '/v1/chat/completions');

  return {
    host: url.host,

    async classify(jpeg, language, signal) {
      try {
        const content = await http.request({
          method: 'POST',
          url: url.href,
          headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
          body: chatRequest(model, jpeg, language),
          schema: contentSchema,
          deadlineMs: DEADLINE_MS,
          maxReplyBytes: MAX_REPLY_BYTES,
          signal,
        });
        return readJson(content, answerSchema, 'The model');
      } catch (cause) {
        if (!hasStatus(cause, 401, 403, 404)) throw cause;
        const advice = `${cause.message}: check the URL, the model and the key`;
        throw new ServiceError('misconfigured', advice, { cause });
      }
    },
  };
}
