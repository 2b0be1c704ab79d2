import { getMunicipality, placeIn } from '@/shared/domain/address';
import { prepareSearch, searchGuide } from '@/shared/domain/sorting';

test('a search that comes before the index is complete finishes it first', () => {
  const context = { place: placeIn(getMunicipality('44021'), '9000'), language: 'en' };

  expect(prepareSearch()).toBe(false);
  expect(searchGuide('jam jar', context).rules[0]).toMatchObject({
    itemName: 'Jam jar',
    streamId: 'glass',
  });
  expect(prepareSearch()).toBe(true);
});
