const path = require('node:path');

const {expect} = require('@playwright/test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const PHONE_VIEWPORTS = [
  {width: 390, height: 844},
  {width: 360, height: 640},
];
const WIDE_VIEWPORTS = [
  {width: 1440, height: 900},
  {width: 1024, height: 768},
];
// A resize reaches React through a ResizeObserver and a timer, and lists measure their rows after that.
const LAYOUT_FRAME_COUNT = 8;

const waitForLayout = page =>
  page.evaluate(async frameCount => {
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation.effect.getTiming().iterations === 1)
        .map(animation => animation.finished),
    );
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);

/** Waits for `readyLocator`, then writes build/screenshots/<name>.<width>.<light|dark>.png for each viewport. */
const captureScreen = async (readyLocator, name, viewports = PHONE_VIEWPORTS) => {
  const page = readyLocator.page();
  await expect(readyLocator.filter({visible: true}).first()).toBeVisible();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await waitForLayout(page);
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`)});
    }
  }
  await page.setViewportSize(viewports[0]);
};

module.exports = {captureScreen, WIDE_VIEWPORTS};
