import { LANGUAGES } from '@/shared/domain/text';
import { i18n } from '@/shared/i18n';
import * as messages from '@/shared/i18n/messages';

const flatten = (tree, path = '') =>
  typeof tree === 'string'
    ? [[path, tree]]
    : Object.entries(tree).flatMap(([key, branch]) => flatten(branch, `${path}.${key}`));

const placeholdersByKey = (tree) =>
  Object.fromEntries(flatten(tree).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

describe.each(Object.entries(messages))('the %s messages', (_namespace, translations) => {
  test('have the same keys and placeholders in three languages', () => {
    expect(placeholdersByKey(translations.nl)).toEqual(placeholdersByKey(translations.en));
    expect(placeholdersByKey(translations.fr)).toEqual(placeholdersByKey(translations.en));
  });

  test('are not empty, and have no stray space or broken placeholder', () => {
    const untidy = flatten(translations).filter(([, text]) =>
      /^$|^\s|\s$|\s\s|[{}]/.test(text.replace(/{{\w+}}/g, 'value')),
    );
    expect(untidy).toEqual([]);
  });
});

test.each(LANGUAGES)('in %s, a name from outside is shown as it is', (lng) => {
  const name = '<b>L’Eau & "Co"</b> $t(cancel) {{name}} $&';

  expect(i18n.t('website', { lng, name })).toContain(name);
});
