import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from '@/shared/services/file-sharing/expo-file-sharing';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => {
    const uri = parts.join('/');
    return { uri, create: jest.fn(), write: (text) => mockFiles.set(uri, text) };
  }),
  Directory: jest.fn((...parts) => {
    const inside = [...mockFiles.keys()].filter((uri) => uri.startsWith(parts.join('/')));
    return {
      exists: inside.length > 0,
      delete: () => inside.forEach((uri) => mockFiles.delete(uri)),
    };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the newest text from the cache folder, and cleans up only that', async () => {
  const calendar = { name: 'sortenda.ics', mimeType: 'text/calendar', uti: 'com.apple.ical.ics' };
  mockFiles.set('file:///cache/font.ttf', '');

  await expoFileSharing.share({ ...calendar, text: 'first' });
  await expoFileSharing.share({ ...calendar, text: 'second' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(options).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  expect(mockFiles.get(uri)).toBe('second');

  expoFileSharing.removeFiles();
  expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});
