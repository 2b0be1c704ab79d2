import { expect, test } from '@playwright/test';

import { showScene } from '../../scripts/screenshots/scene';
import { SCENES } from '../../scripts/screenshots/scenes';
import { expectAccessible } from '../support/browser-app';

const CONTROLS =
  ':is([role=button], [role=link], [role=radio], [role=switch], [role=tab], input, select):not(aside *)';

function smallTargets(page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} passes axe and has 44-point targets`, async ({ page }) => {
    await showScene(page, scene, { language: 'nl', largeText: false });
    await expectAccessible(page);
    expect(await smallTargets(page)).toEqual([]);
  });
}
