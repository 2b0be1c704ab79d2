import type { Act, MessageKey, Scene } from './scene';
import { historyRows } from '../bench/history-rows';
import { GHENT, press, visibleText } from '../browser/phone';

const NO_STREET = { postcode: '2150', municipalityId: '11002', associationId: 'igean' };
const BRUSSELS = {
  ...GHENT,
  postcode: '1080',
  municipalityId: '21012',
  associationId: 'bruxelles-proprete',
  streetName: 'Chaussée de Gand',
};

const write =
  (text: string): Act =>
  (page) =>
    page.getByRole('textbox').fill(text);
const tap =
  (name: RegExp): Act =>
  (page) =>
    page.getByRole('button', { name }).first().click();
const next: Act = (page, t) => press(page, t('continue'));
const saveSort: Act = (page, t) => press(page, t('rewards:save.action'));
const openCamera: Act = (page, t) => press(page, t('scan:capture.camera'));
const consent: Act = (page, t) => press(page, t('scan:consent.accept'));
const see =
  (key: MessageKey): Act =>
  (page, t) =>
    visibleText(page, t(key)).waitFor();

const takePhoto: Act = async (page, t) => {
  await openCamera(page, t);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), consent(page, t)]);
  await chooser.setFiles('assets/splash-icon.png');
};

const goOffline: Act = async (page) => {
  await press(page, 'Sample data');
  await page.getByRole('switch', { name: 'Offline' }).click();
  await press(page, 'Done');
};

const toPostcode: Act[] = [
  (page, t) => page.getByRole('radio', { name: t('languageName') }).click(),
  (page, t) => press(page, t('onboarding:welcome.start')),
];
const toMunicipality = [...toPostcode, write('9000'), next];
const toStreet = [...toMunicipality, next, write('straat')];
const toHouseNumber = [...toStreet, tap(/Veldstraat/), write('12A')];

const someSorts = historyRows(140);

export const SCENES: Record<string, Scene> = {
  welcome: { home: null, acts: toPostcode.slice(0, 1) },
  'postcode-invalid': { home: null, acts: [...toPostcode, write('123')] },
  municipality: { home: null, acts: toMunicipality },
  street: { home: null, acts: toStreet },
  'street-offline': { home: null, scenario: 'offline', acts: toStreet },
  'house-number': { home: null, acts: toHouseNumber },
  'reminder-time': { home: null, acts: [...toHouseNumber, next] },
  permission: { home: null, acts: [...toHouseNumber, next, next] },

  calendar: {},
  'calendar-month': {
    acts: [(page, t) => page.getByRole('radio', { name: t('calendar:view.month') }).click()],
  },
  'calendar-end': {
    acts: [(page, t) => visibleText(page, t('calendar:export')).scrollIntoViewIfNeeded()],
  },
  'calendar-brussels': { home: BRUSSELS },
  'calendar-offline': { scenario: 'notifications-denied', acts: [see('calendar:next'), goOffline] },
  'calendar-no-address': { home: NO_STREET },
  'calendar-none': { scenario: 'no-calendar' },
  'calendar-failed': { scenario: 'feeds-down' },
  stream: { path: '/stream/pmd' },

  scan: { path: '/scan' },
  'scan-consent': { path: '/scan', acts: [openCamera] },
  'scan-answer': { path: '/scan', acts: [takePhoto, see('scan:wrong')] },
  'scan-saved': { path: '/scan', acts: [takePhoto, saveSort] },
  'scan-not-sure': {
    path: '/scan',
    scenario: 'low-confidence',
    acts: [takePhoto, see('scan:unsure.title')],
  },
  'scan-timeout': {
    path: '/scan',
    scenario: 'timeout',
    acts: [takePhoto, see('scan:problem.no-answer.title')],
  },
  'scan-camera-denied': { path: '/scan', scenario: 'camera-denied', acts: [openCamera, consent] },
  'scan-offline': { path: '/scan', scenario: 'offline' },
  'scan-no-endpoint': { path: '/scan', scenario: 'no-keys' },
  'search-answer': { path: '/scan', acts: [write('pizza box'), see('rewards:save.action')] },
  'search-unsure': { path: '/scan', acts: [write('koff'), see('scan:search.didYouMean')] },
  'search-none': { path: '/scan', acts: [write('qzxwv'), see('scan:search.none.title')] },
  guide: { path: '/guide' },
  'guide-category': { path: '/guide/cosmetics' },
  'guide-item': { path: '/item/lipstick', home: BRUSSELS },
  marks: { path: '/marks', acts: [tap(/5 PP/)] },
  'marks-hazard': {
    path: '/marks',
    acts: [(page, t) => page.getByRole('radio', { name: t('guide:marks.hazard') }).click()],
  },
  'marks-other': {
    path: '/marks',
    acts: [(page, t) => page.getByRole('radio', { name: t('guide:marks.other') }).click()],
  },

  map: { path: '/map' },
  'map-park': { path: '/map?type=park', acts: [tap(/ km/)] },
  'map-location-denied': { path: '/map', scenario: 'location-denied' },
  'map-no-key': { path: '/map', scenario: 'no-keys' },
  'map-failed': { path: '/map', scenario: 'feeds-down' },

  'badges-empty': { path: '/badges' },
  badges: { path: '/badges', rows: someSorts },
  'badges-grid': {
    path: '/badges',
    rows: someSorts,
    acts: [
      (page, t) =>
        visibleText(page, t('rewards:badges.title')).evaluate((title) => title.scrollIntoView()),
    ],
  },
  'badge-sheet': {
    path: '/badges',
    acts: [(page) => page.getByRole('main').getByRole('button').last().click()],
  },
  celebration: { path: '/item/plastic-bottle', rows: historyRows(10), acts: [saveSort] },
  history: { path: '/history', rows: someSorts },
  'history-empty': { path: '/history' },

  settings: { path: '/settings', home: NO_STREET },
  'settings-association': { path: '/settings/association', home: NO_STREET },
  'settings-reminders': { path: '/settings/reminders' },
  'settings-own-days': { path: '/settings/own-days' },
  'settings-own-day': { path: '/settings/own-day' },
  'settings-about': { path: '/settings/about' },
  'settings-delete': {
    path: '/settings',
    acts: [(page, t) => press(page, t('settings:delete.row'))],
  },
  'damaged-storage': { rows: { 'sortenda.rewards': '{' } },
};
