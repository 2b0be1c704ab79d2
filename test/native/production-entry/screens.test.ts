import { onboardHousehold } from '../../support/phone/household';

const TOUR = [
  ['Month', 'January 2027'],
  ['Map', 'Glass'],
  ['Badges', 'Recycle-Dex'],
  ['Settings', 'Delete all my data'],
  ['About Sortenda', 'Who receives what'],
];

test('the tabs and the search work with only the built-ins of a phone', async () => {
  const { app } = await onboardHousehold();
  await app.tap('Scan');
  await app.type('Search an item', 'rouge à lèvres');
  expect(app.texts()).toContain('Lipstick');
  await app.tap('Calendar');

  for (const [control, text] of TOUR) {
    await app.tap(control);
    expect(app.texts()).toContain(text);
  }
});
