import { z } from 'zod';

import type { Localized } from '@/shared/domain/text';

import type { HttpClient, HttpRequest } from '../http';

const BASE_URL = 'https://api.fostplus.be/recyclecms/public/v1';
const LARGEST_PAGE_SIZE = 200;
const MAX_PAGES = 10;

interface RecycleRequest<Reply> extends Omit<HttpRequest<Reply>, 'url' | 'headers'> {
  path: string;
}

const slotSchema = z.string().trim().catch('');

/** A text in the service's language slots, of which any but one can be empty. */
export const recycleTextSchema = z
  .object({ nl: slotSchema, fr: slotSchema, en: slotSchema, de: slotSchema })
  .transform(({ nl, fr, en, de }): Localized => {
    const known = nl || fr || en || de;
    return { nl: known, fr: fr || known, en: en || known };
  })
  .refine(({ nl }) => nl !== '', 'empty in every language');

export function readRecycle<Reply>(
  http: HttpClient,
  { path, ...request }: RecycleRequest<Reply>,
): Promise<Reply> {
  return http.request({
    ...request,
    url: BASE_URL + path,
    headers: { 'x-consumer': 'recycleapp.be' },
  });
}

/** Every item of a paged list, or a failure. The schema is that of one item. */
export async function readRecyclePages<Item>(
  http: HttpClient,
  request: RecycleRequest<Item>,
): Promise<Item[]> {
  const schema = z.object({
    items: z.array(request.schema),
    pages: z.int().min(0).max(MAX_PAGES, `more than ${MAX_PAGES} pages`),
  });
  const items: Item[] = [];
  for (let page = 1, pages = 1; page <= pages; page += 1) {
    const params = { size: LARGEST_PAGE_SIZE, ...request.params, page };
    const reply = await readRecycle(http, { ...request, params, schema });
    items.push(...reply.items);
    pages = Math.max(pages, reply.pages);
  }
  return items;
}
