/** Presses a control that leaves the app, and gives its address without going there. */
export async function outsideLink(page, control) {
  const stopped = await page.evaluateHandle(() => {
    const urls = [];
    const stop = (event) => {
      event.preventDefault();
      urls.push(event.destination.url);
    };
    window.navigation.addEventListener('navigate', stop, { once: true });
    return urls;
  });
  await control.click();
  return (await page.waitForFunction((urls) => urls[0], stopped)).jsonValue();
}
