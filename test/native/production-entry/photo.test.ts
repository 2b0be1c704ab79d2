import { chatReply } from '../../support/chat-reply';
import { onboardHousehold } from '../../support/phone/household';

process.env.EXPO_PUBLIC_PHOTO_URL = 'https://photos.invalid';

const ORIGINAL = 'file:///gallery/bottle.jpg';
const PHOTO = { width: 3024, height: 4032, exif: { GPSLatitude: 51.05 } };
const never = () => new Promise(() => {});

let phone;
let app;

beforeEach(async () => {
  ({ phone, app } = await onboardHousehold());
  phone.files.set(ORIGINAL, { ...PHOTO });
  await app.tap('Scan');
  phone.network.requests.length = 0;
  phone.network.answer = () => chatReply();
});

async function scan(button, photo) {
  phone.camera.next = photo;
  await app.tap(button);
  if (app.texts().includes('Agree and continue')) await app.tap('Agree and continue');
}

const expectOnlyTheOriginal = () => expect([...phone.files]).toEqual([[ORIGINAL, PHOTO]]);

const photoIn = ({ body }) => JSON.parse(atob(/base64,([^"]+)/.exec(body)[1]));

test('sends a JPEG of at most 1024 px without its metadata, and keeps no copy', async () => {
  const photos = [PHOTO, { ...PHOTO, height: 1701 }, { ...PHOTO, width: 640, height: 480 }];
  for (const photo of photos) {
    await scan('Choose from gallery', photo);
    expect(app.texts()).toContain('I sorted it');
    expectOnlyTheOriginal();
    await app.tap('Scan another item');
  }

  expect(phone.network.requests.map(photoIn)).toEqual([
    { width: 768, height: 1024, format: 'jpeg' },
    { width: 1024, height: 576, format: 'jpeg' },
    { width: 640, height: 480, format: 'jpeg' },
  ]);
});

test('tells the endpoint nothing but the photo and the language, and stores no photo', async () => {
  await scan('Take a photo', PHOTO);
  await app.tap('I sorted it');

  const [{ url, headers, body }, ...others] = phone.network.requests;
  const jpeg = btoa(JSON.stringify(photoIn({ body })));
  expect(others).toEqual([]);
  expect(url).toBe('https://photos.invalid/v1/chat/completions');
  expect(Object.keys(headers).sort()).toEqual([
    'accept',
    'cache-control',
    'content-type',
    'user-agent',
  ]);
  expect(JSON.parse(body).messages.at(-1).content).toEqual([
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg}` } },
    { type: 'text', text: 'What is this item? Name it in English.' },
  ]);
  expect(body).not.toMatch(/9000|44021|Gh?ent|Lindelaan|ivago/);

  const stored = JSON.stringify(await phone.storage.multiGet(await phone.storage.getAllKeys()));
  expect(stored).toMatch(/bottle/i);
  expect(stored).not.toContain(jpeg);
});

test('keeps no copy when the answer is unsure, refused, missing, late or cancelled', async () => {
  phone.network.answer = () => chatReply({ confidencePercent: 40 });
  await scan('Take a photo', PHOTO);
  expect(app.texts()).toContain('Not sure');
  expectOnlyTheOriginal();
  await app.tap('Scan another item');

  const refusal = () => chatReply({}, { message: { refusal: 'No', content: null } });
  for (const answer of [refusal, () => undefined, never]) {
    phone.network.answer = answer;
    await scan('Take a photo', PHOTO);
    expectOnlyTheOriginal();
    await app.wait(10_000);
    expect(app.texts()).toContain('Try again or search');
  }

  await scan('Take a photo', PHOTO);
  await app.tap('Cancel');
  expectOnlyTheOriginal();
});

test('sends and keeps nothing when no photo is chosen, readable or allowed', async () => {
  await scan('Choose from gallery', null);
  await scan('Choose from gallery', { damaged: true });
  expect(app.texts()).toContain('That photo did not work');
  expectOnlyTheOriginal();

  phone.camera.allowed = false;
  await scan('Take a photo', PHOTO);
  expect(app.texts()).toContain('No access to the camera');
  expectOnlyTheOriginal();
  expect(phone.network.requests).toEqual([]);
});

test('a launch sweeps up the copies of a run that was killed', async () => {
  phone.cache('ImagePicker', PHOTO);
  phone.cache('ImageManipulator', PHOTO);
  await phone.openApp();

  expectOnlyTheOriginal();
});
