import { fractionSchema, kindOfFraction } from '@/shared/services/schedule-source/recycle/fraction';

import { entry } from '../../support/recycle-feed';

const CONTAINER = '609a4b94e85d9b1e58b530e8';
const kindOf = (logo, name) => kindOfFraction(fractionSchema.parse(entry('', logo, name).fraction));

test.each([
  ['112', 'residual'],
  ['133', 'residual'],
  [CONTAINER, 'residual'],
  ['126', 'pmd'],
  ['124', 'paper'],
  ['111', 'organic'],
  ['102', 'christmas-tree'],
  ['114', 'hazardous'],
])('logo %s is %s under a new name', (logo, streamId) => {
  expect(kindOf(logo, 'Ronde B')).toEqual({ streamId });
});

test('a name overrules only the plain container logo', () => {
  expect(kindOf(CONTAINER, 'Gft-container').streamId).toBe('organic');
  expect(kindOf('125', 'Flessen en drankkartons').streamId).toBe('pmd');
});

test.each([
  ['Grof huisvuil', 'bulky'],
  ['Groente-, fruit- en tuinafval', 'organic'],
  ['Tuin- en snoeiafval', 'garden'],
  ['DÉCHETS VERTS', 'garden'],
  ['Sapins de Noël', 'christmas-tree'],
  ['Ordures ménagères', 'residual'],
  ['OMB', 'residual'],
  ['Combironde', 'other'],
])('"%s" under an unknown logo is %s', (name, streamId) => {
  expect(kindOf('unknown', name).streamId).toBe(streamId);
});

test.each([
  ['117', 'Grofvuil'],
  ['116', 'Grofvuil (op afroep)'],
  ['unknown', 'Encombrants sur rendez-vous'],
])('logo %s with "%s" must be booked', (logo, name) => {
  expect(kindOf(logo, name)).toEqual({ streamId: 'bulky', onRequest: true });
});
