import { createPhone } from '.';
import { entry, recycleFeed } from '../recycle-feed';

const PMD = '125';

export const feedWithPmdOn = (...dates) =>
  recycleFeed({ '9000-44021': { Lindelaan: dates.map((date) => entry(date, PMD)) } });

/** Goes through onboarding on Monday 11 January 2027, for a street with PMD on two Wednesdays. */
export async function onboardHousehold() {
  const phone = createPhone('2027-01-11T09:00:00Z');
  phone.network.answer = feedWithPmdOn('2027-01-13', '2027-01-27');
  const app = await phone.openApp();

  await app.tap('Get started');
  await app.type('Postcode', '9000');
  await app.tap('Continue');
  expect(app.texts()).toContain('This is the municipality for 9000.');
  await app.tap('Continue');
  await app.type('Street', 'linde');
  await app.tap('Lindelaan');
  await app.type('House number', '12');
  await app.tap('Continue');
  await app.tap('Continue');
  await app.tap('Turn on reminders');
  return { phone, app };
}
