import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';

const PHONE = { width: 390, height: 844 };
const VIEWS = [
  { colorScheme: 'light', viewport: PHONE, axe: true },
  { colorScheme: 'dark', viewport: PHONE, axe: true },
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: PHONE, textScale: 1.5 },
  { colorScheme: 'light', viewport: { width: 768, height: 844 } },
];

/** Enlarges text as a phone's setting does, within the caps that a browser would ignore. */
function scaleText(scale) {
  function cap(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }
  const sizes = [
    ...document.querySelectorAll('#root :is([dir=auto], [dir=auto] span, input, textarea)'),
  ]
    .map((node) => ({ node, style: getComputedStyle(node) }))
    .map(({ node, style }) => [node, parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
  window.unscaleText = sizes.map(([node, size, height]) =>
    node.animate(
      {
        fontSize: `${size * cap(node)}px`,
        lineHeight: height ? `${height * cap(node)}px` : 'normal',
      },
      { fill: 'forwards' },
    ),
  );
}

/** The text and controls that reach past the screen's sides. */
function findClipped() {
  const cutOnPurpose = (node) => getComputedStyle(node).textOverflow === 'ellipsis';
  return [...document.querySelectorAll('#root :is([dir=auto], input, [role=button])')]
    .filter((node) => node.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((node) => !node.closest('[aria-hidden=true]') && !cutOnPurpose(node.parentElement))
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return (left < -1 && right > 0) || (right > innerWidth + 1 && left < innerWidth);
    })
    .map((node) => node.ariaLabel ?? node.textContent.slice(0, 60));
}

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#root')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

async function saveSideBySide(pictures, file) {
  let width = 0;
  const layers = pictures.map((input, index) => {
    const left = width;
    width += VIEWS[index].viewport.width + 12;
    return { input, left, top: 0 };
  });
  const create = { width, height: PHONE.height, channels: 3, background: 'grey' };
  await sharp({ create }).composite(layers).toFile(file);
}

/** Checks access and clipping in each view. SCREENSHOTS=folder also saves a picture of them all. */
export async function checkScreen(page, name) {
  const folder = process.env.SCREENSHOTS;
  const pictures = [];
  const faults = new Set();
  for (const { colorScheme, viewport, axe, textScale } of VIEWS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    if (textScale) await page.evaluate(scaleText, textScale);
    // Lists measure themselves again after a resize.
    await page.waitForTimeout(200);
    const clipped = `clipped on ${name} at ${viewport.width}, text ×${textScale ?? 1}`;
    await expect
      .configure({ soft: true, timeout: 5_000 })
      .poll(() => page.evaluate(findClipped), clipped)
      .toEqual([]);
    if (folder) pictures.push(await page.screenshot());
    if (axe) (await seriousViolations(page)).forEach((fault) => faults.add(fault));
    if (textScale) await page.evaluate(() => window.unscaleText.forEach((each) => each.cancel()));
  }
  await page.setViewportSize(PHONE);
  if (folder) {
    mkdirSync(folder, { recursive: true });
    await saveSideBySide(pictures, join(folder, `${name}.png`));
  }
  expect.soft([...faults], `axe on ${name}`).toEqual([]);
}
