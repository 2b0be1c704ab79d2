import { LANGUAGES } from '@/shared/domain/text';
import { formatDate, formatDay, formatDayInSentence } from '@/shared/i18n';

test.each([
  ['2027-03-01', 'weekday', ['maandag', 'lundi', 'Monday']],
  ['2027-03-01', 'dayMonth', ['1 maart', '1er mars', '1 March']],
  ['2027-03-01', 'weekdayDayMonth', ['maandag 1 maart', 'lundi 1er mars', 'Monday 1 March']],
  ['2027-05-01', 'dayMonthYear', ['1 mei 2027', '1er mai 2027', '1 May 2027']],
  ['2031-03-01', 'monthYear', ['maart 2031', 'mars 2031', 'March 2031']],
  ['2027-11-11', 'dayMonth', ['11 november', '11 novembre', '11 November']],
  ['2031-05-21', 'dayMonthYear', ['21 mei 2031', '21 mai 2031', '21 May 2031']],
])('%s as %s is %j', (date, style, texts) => {
  expect(LANGUAGES.map((language) => formatDate(date, style, language))).toEqual(texts);
});

test.each([
  ['2027-12-29', ['Woensdag 29 december', 'Mercredi 29 décembre', 'Wednesday 29 December']],
  ['2027-12-30', ['Gisteren', 'Hier', 'Yesterday']],
  ['2027-12-31', ['Vandaag', 'Aujourd’hui', 'Today']],
  ['2028-01-01', ['Morgen', 'Demain', 'Tomorrow']],
  ['2028-01-02', ['Zondag 2 januari', 'Dimanche 2 janvier', 'Sunday 2 January']],
])("on New Year's Eve, %s is %j", (date, texts) => {
  expect(LANGUAGES.map((language) => formatDay(date, '2027-12-31', language))).toEqual(texts);
});

test('inside a sentence only an English weekday keeps its capital', () => {
  const inSentence = (date) =>
    LANGUAGES.map((language) => formatDayInSentence(date, '2027-05-03', language));

  expect(inSentence('2027-05-04')).toEqual(['morgen', 'demain', 'tomorrow']);
  expect(inSentence('2027-05-07')).toEqual(['vrijdag 7 mei', 'vendredi 7 mai', 'Friday 7 May']);
});
