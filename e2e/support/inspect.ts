import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SMALLEST_TARGET = 44;

const smallTargets = page =>
  page.evaluate(
    smallest =>
      [
        ...document.querySelectorAll(
          'button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
        ),
      ]
        .filter(control => control.checkVisibility())
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < smallest,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    SMALLEST_TARGET,
  );

/** Text that runs off the side of the screen, other than in a strip made to scroll. */
const clippedText = page =>
  page.evaluate(() => {
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], p, h1')]
      .filter(text => text.checkVisibility() && !scrollsSideways(text))
      .filter(text => text.getBoundingClientRect().right > innerWidth)
      .map(text => text.textContent);
  });

/** A trial hover waits until an element has stopped moving. */
const sheetAtRest = async page => {
  const heading = page.getByRole('dialog').getByRole('heading').first();
  if (await heading.count()) {
    await expect(heading).toBeInViewport();
    await heading.hover({ trial: true });
  }
};

/**
 * Holds what is on screen to the accessibility floor. With SCREENS_DIR set, it
 * also saves a picture there, to be looked over.
 */
export const inspect = async (page, name) => {
  await sheetAtRest(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  expect.soft(await smallTargets(page), `targets on ${name}`).toEqual([]);
  expect.soft(await clippedText(page), `overflow on ${name}`).toEqual([]);

  if (process.env.SCREENS_DIR) {
    const viewport = page.viewportSize();
    for (const size of [{ width: 390, height: 844 }, viewport]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(1000);
      await page.screenshot({
        path: join(process.env.SCREENS_DIR, `${size.width}`, `${name}.png`),
      });
    }
  }
};
