import {
  ASSOCIATIONS,
  describeHome,
  getAssociation,
  likelyAssociationIds,
  MUNICIPALITIES,
  municipalitiesWithPostcode,
  placeIn,
} from '@/shared/domain/address';

const POSTCODES = [...new Set(MUNICIPALITIES.flatMap(({ postcodes }) => postcodes))].sort();
const placeAt = (postcode) => placeIn(municipalitiesWithPostcode(postcode)[0], postcode);

test('there are 565 municipalities in three regions, with 1,146 postcodes', () => {
  const countIn = (region) =>
    MUNICIPALITIES.filter(({ associationId }) => getAssociation(associationId).region === region)
      .length;

  expect(new Set(MUNICIPALITIES.map(({ id }) => id)).size).toBe(565);
  expect(['flanders', 'wallonia', 'brussels'].map(countIn)).toEqual([285, 261, 19]);
  expect(POSTCODES).toHaveLength(1146);
});

test('every postcode leads to associations of its own region only', () => {
  function regionOf(postcode) {
    if (postcode < '1300') return 'brussels';
    return postcode < '1500' || /^[4-7]/.test(postcode) ? 'wallonia' : 'flanders';
  }
  const misplaced = POSTCODES.filter((postcode) =>
    municipalitiesWithPostcode(postcode)
      .flatMap(likelyAssociationIds)
      .some((id) => getAssociation(id).region !== regionOf(postcode)),
  );

  expect(misplaced).toEqual([]);
});

test('every municipality has a postcode and its centre in Belgium', () => {
  const isComplete = ({ postcodes, lat, lng }) =>
    postcodes.length > 0 && lat > 49.49 && lat < 51.51 && lng > 2.54 && lng < 6.41;

  expect(MUNICIPALITIES.filter((municipality) => !isComplete(municipality))).toEqual([]);
});

test('each of the 35 waste bodies serves a municipality and has an HTTPS website', () => {
  const serving = new Set(MUNICIPALITIES.map(({ associationId }) => associationId));

  expect(serving.size).toBe(35);
  expect(ASSOCIATIONS.map(({ id }) => id).sort()).toEqual([...serving].sort());
  expect(ASSOCIATIONS.filter(({ website }) => new URL(website).protocol !== 'https:')).toEqual([]);
});

test('only four postcodes are shared, and the City of Brussels comes second in each', () => {
  const shared = POSTCODES.map((code) => [
    code,
    ...municipalitiesWithPostcode(code).map(({ name }) => name),
  ]).filter((row) => row.length > 2);

  expect(shared).toEqual([
    ['1030', 'Schaerbeek', 'Bruxelles'],
    ['1040', 'Etterbeek', 'Bruxelles'],
    ['1050', 'Ixelles', 'Bruxelles'],
    ['1070', 'Anderlecht', 'Bruxelles'],
  ]);
});

test.each([
  ['2150', 'igean'],
  ['1570', 'ilva'],
  ['9090', 'verko'],
  ['8755', 'ivio'],
])('%s kept %s through its merger, and can choose one other', (postcode, associationId) => {
  const [municipality] = municipalitiesWithPostcode(postcode);

  expect(placeAt(postcode).associationId).toBe(associationId);
  expect(municipality.associationId).not.toBe(associationId);
  expect(likelyAssociationIds(municipality)).toEqual([municipality.associationId, associationId]);
});

test('a home is described in the language of the app, with or without a street', () => {
  const home = { ...placeAt('9000'), streetId: '1', streetName: 'Veldstraat', houseNumber: '12A' };

  expect(describeHome(home, 'fr')).toBe('Veldstraat 12A, 9000 Gand');
  expect(describeHome(placeAt('4000'), 'nl')).toBe('4000 Luik');
  expect(describeHome(placeAt('4000'), 'en')).toBe('4000 Liège');
});
