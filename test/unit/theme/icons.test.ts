import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

const DATA = 'src/shared/data';

test('every icon that the bundled data names is in the icon font', () => {
  const icons = readdirSync(DATA, { recursive: true })
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => [...readFileSync(join(DATA, file), 'utf8').matchAll(/"icon":\s*"(.*?)"/g)])
    .map(([, name]) => name);

  expect(icons).toEqual(expect.arrayContaining(['trash-can', 'package-variant-closed']));
  expect(icons.filter((name) => !Object.hasOwn(glyphs, name))).toEqual([]);
});
