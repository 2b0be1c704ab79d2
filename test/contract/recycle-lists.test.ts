import { z } from 'zod';

import { findZipcodes, readRecyclePages } from '@/shared/services/recycle';

import { rawReply, serveHttps } from '../support/https-server';

const server = serveHttps();
const readList = () => readRecyclePages(server.http, { path: '/things', schema: z.string() });

test('reads every page at the largest size, without following the links', async () => {
  server.answer(({ query }) => ({ items: [`item ${query.page}`], pages: 3, next: '/internal' }));

  expect(await readList()).toEqual(['item 1', 'item 2', 'item 3']);
  expect(server.requests).toMatchObject(
    ['1', '2', '3'].map((page) => ({
      path: '/recyclecms/public/v1/things',
      query: { size: '200', page },
      headers: { 'x-consumer': 'recycleapp.be' },
    })),
  );
});

test('accepts a list of zero pages', async () => {
  server.answer(() => ({ items: [], pages: 0 }));

  expect(await readList()).toEqual([]);
});

test('fails as a whole when one page fails', async () => {
  server.answer(({ query }) => (query.page === '2' ? rawReply(500) : { items: ['a'], pages: 3 }));

  await expect(readList()).rejects.toMatchObject({ failure: 'unreachable', status: 500 });
});

test('refuses an endless list at its first page', async () => {
  server.answer(() => ({ items: ['a'], pages: 11 }));

  await expect(readList()).rejects.toThrow('more than 10 pages');
  expect(server.requests).toHaveLength(1);
});

test("finds a postcode's own records, today's municipality first", async () => {
  const items = ['2070-11056', '20701-99999', '2070-46030'].map((id) => ({
    id,
    code: id.split('-')[0],
    available: true,
  }));
  server.answer(() => ({ items, pages: 1 }));

  const found = await findZipcodes(server.http, { postcode: '2070', municipalityId: '46030' });

  expect(found.map(({ id }) => id)).toEqual(['2070-46030', '2070-11056']);
});
