/** Brings the running app back to the front at a later moment. */
export async function resumeAt(page, now) {
  await page.clock.setSystemTime(new Date(now));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export async function restartAt(page, now, scenario = '') {
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date(now));
  await page.goto(`/?scenario=${scenario}`);
}
