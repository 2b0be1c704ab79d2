import { z } from 'zod';

import { createPhone, row } from '../../support/phone-storage';

const schema = z.object({ count: z.int() });

function start(phone) {
  const app = phone.start();
  const counter = (name, options = {}) =>
    app.createStoredStore({ name, schema, initial: { count: 0 }, ...options });
  const stores = {
    a: counter('a'),
    b: counter('b'),
    cache: counter('cache', { refetchable: true }),
  };
  const load = () => Promise.all(Object.values(stores).map((store) => store.load()));
  return { ...app, ...stores, load, status: app.useStorageStatusStore.getState };
}

async function open(phone) {
  const app = start(phone);
  await app.load();
  return app;
}

describe('writing', () => {
  it('puts the writes of one tick in one batch, the last value winning', async () => {
    const phone = createPhone();
    const app = await open(phone);
    app.a.setState({ count: 1 });
    app.b.setState({ count: 2 });
    app.a.setState({ count: 3 });
    await app.flushStorage();

    expect(phone.log.writes).toEqual([['sortenda.a', 'sortenda.b']]);
    expect(phone.rows).toEqual({
      'sortenda.a': row({ count: 3 }),
      'sortenda.b': row({ count: 2 }),
    });
  });

  it('keeps a change that is made while an earlier one is being written', async () => {
    const phone = createPhone();
    const app = await open(phone);
    const midWrite = new Promise(setImmediate);
    app.a.setState({ count: 1 });
    await midWrite;
    app.a.setState({ count: 2 });
    await app.flushStorage();

    expect(phone.log.writes).toHaveLength(2);
    expect((await open(phone)).a.getState()).toEqual({ count: 2 });
  });

  it('writes nothing before the row was read', async () => {
    const phone = createPhone({ 'sortenda.a': row({ count: 7 }) });
    const app = start(phone);
    app.a.setState({ count: 1 });
    const loading = app.load();
    app.a.setState({ count: 2 });
    await loading;
    await app.flushStorage();

    expect(phone.log.writes).toEqual([]);
    expect(app.a.getState()).toEqual({ count: 7 });
  });

  it('reports a failed write and stores it with the next one', async () => {
    const phone = createPhone();
    const app = await open(phone);
    phone.faults.write = /./;
    app.a.setState({ count: 1 });
    expect(await app.flushStorage()).toBe(false);
    expect(app.status().writeFailed).toBe(true);

    phone.faults.write = undefined;
    app.b.setState({ count: 2 });
    expect(await app.flushStorage()).toBe(true);
    expect(app.status().writeFailed).toBe(false);
    expect(phone.rows['sortenda.a']).toBe(row({ count: 1 }));
  });
});

describe('a row that cannot be used', () => {
  it.each([
    ['cut off', '{"state":{"cou'],
    ['empty', ''],
    ['of the wrong shape', row({ count: 'many' })],
    ['without a version', '{"state":{"count":1}}'],
    ['from a newer version', row({ count: 1 }, 2)],
  ])('is set aside when %s, and the others are kept', async (_, text) => {
    const phone = createPhone({ 'sortenda.a': text, 'sortenda.b': row({ count: 2 }) });
    const app = await open(phone);
    expect([app.a.getState(), app.b.getState()]).toEqual([{ count: 0 }, { count: 2 }]);
    expect(app.status().setAsideCount).toBe(1);

    app.a.setState({ count: 5 });
    await app.flushStorage();
    expect(phone.rows).toMatchObject({
      'sortenda.set-aside.1.a': text,
      'sortenda.a': row({ count: 5 }),
    });
  });

  it('keeps both copies when it is damaged twice', async () => {
    const phone = createPhone({ 'sortenda.a': 'first' });
    await open(phone);
    phone.rows['sortenda.a'] = 'second';
    await open(phone);

    expect(phone.rows).toEqual({
      'sortenda.set-aside.1.a': 'first',
      'sortenda.set-aside.2.a': 'second',
    });
  });

  it.each([
    ['the read fails', 'read', /\.a$/, row({ count: 7 })],
    ['no copy can be made', 'write', /set-aside/, 'damaged'],
  ])('is left alone when %s', async (_, operation, keys, text) => {
    const phone = createPhone({ 'sortenda.a': text });
    phone.faults[operation] = keys;
    const app = await open(phone);
    app.a.setState({ count: 1 });
    app.b.setState({ count: 2 });
    await app.flushStorage();

    expect(app.status().lockedRows).toEqual(['a']);
    expect(phone.rows).toEqual({ 'sortenda.a': text, 'sortenda.b': row({ count: 2 }) });
  });

  it('stays news, across restarts, until the household has been told', async () => {
    const phone = createPhone({ 'sortenda.a': 'damaged' });
    async function restart() {
      const app = await open(phone);
      await app.loadNotices();
      return {
        app,
        news: app.status().setAsideCount - app.useNoticesStore.getState().setAsideSeen,
      };
    }
    await open(phone);
    const { app, news } = await restart();
    expect(news).toBe(1);

    app.acknowledgeSetAside();
    await app.flushStorage();
    expect((await restart()).news).toBe(0);
  });
});

describe('a cache', () => {
  it('is dropped without a word when damaged', async () => {
    const phone = createPhone({ 'sortenda.cache': 'damaged' });
    const app = await open(phone);

    expect(phone.rows).toEqual({});
    expect(app.status()).toEqual({ setAsideCount: 0, lockedRows: [], writeFailed: false });
  });

  it('holds up nothing else when it cannot be written', async () => {
    const phone = createPhone();
    const app = await open(phone);
    phone.faults.write = /cache/;
    app.cache.setState({ count: 1 });
    app.a.setState({ count: 2 });
    await app.flushStorage();

    expect(phone.rows).toEqual({ 'sortenda.a': row({ count: 2 }) });
  });

  it('serves a query persister, and skips what Android could not read back', async () => {
    const phone = createPhone({ 'sortenda.queries': row('old') });
    const app = phone.start();
    const storage = app.createCacheStorage('queries', z.string());
    expect(await storage.getItem('key')).toBe('"old"');

    storage.setItem('key', '"new"');
    storage.setItem('key', JSON.stringify('x'.repeat(2_000_000)));
    await app.flushStorage();
    expect(phone.rows).toEqual({ 'sortenda.queries': row('new') });
  });
});

describe('erasing', () => {
  it('removes every row, resets every store and lets nothing write back', async () => {
    const phone = createPhone({ 'sortenda.a': 'damaged', 'sortenda.b': row({ count: 2 }) });
    const app = await open(phone);
    app.a.setState({ count: 1 });
    const erasing = app.eraseStorage();
    app.b.setState({ count: 3 });
    await erasing;
    expect([app.a.getState(), app.b.getState()]).toEqual([{ count: 0 }, { count: 0 }]);
    expect(app.status().setAsideCount).toBe(0);

    app.cache.setState({ count: 4 });
    await app.flushStorage();
    expect(phone.rows).toEqual({});

    app.resumeStorage();
    app.a.setState({ count: 5 });
    await app.flushStorage();
    expect(phone.rows).toEqual({ 'sortenda.a': row({ count: 5 }) });
  });

  it('outlasts a read that was under way', async () => {
    const app = start(createPhone({ 'sortenda.a': row({ count: 7 }) }));
    await Promise.all([app.load(), app.eraseStorage()]);

    expect(app.a.getState()).toEqual({ count: 0 });
  });

  it('rejects and changes nothing when the rows cannot be removed', async () => {
    const phone = createPhone({ 'sortenda.a': row({ count: 7 }) });
    const app = await open(phone);
    phone.faults.remove = /./;

    await expect(app.eraseStorage()).rejects.toThrow('Cannot remove');
    expect(app.a.getState()).toEqual({ count: 7 });
  });
});
