// Renders the icons and launch images of both native projects from mobile/assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');

const {chromium} = require('@playwright/test');

const {CHROMIUM_LAUNCH_OPTIONS} = require('../e2e/support/chromium');

const MOBILE_DIRECTORY = path.join(__dirname, '../mobile');
const MARK_SVG = fs.readFileSync(path.join(MOBILE_DIRECTORY, 'assets/mark.svg'), 'utf8');
const GLYPH_SVG = MARK_SVG.replace(/<rect.*\/>/, '');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Effleur/Images.xcassets';

const replaceViewBox = (svg, viewBox) => svg.replace(/viewBox=".*?"/, `viewBox="${viewBox}"`);

const IMAGES = [
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    svg: MARK_SVG.replace(/rx=".*?"/, ''),
    isOpaque: true,
  },
  {filePath: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.png`, size: 288, svg: MARK_SVG},
  {filePath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, svg: MARK_SVG},
  {filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`, size: 384, svg: MARK_SVG},
  // A launcher shows the central two thirds of an adaptive icon.
  {
    filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_launcher_foreground.png`,
    size: 432,
    svg: replaceViewBox(GLYPH_SVG, '-24 -24 144 144'),
  },
  {
    filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`,
    size: 96,
    svg: replaceViewBox(GLYPH_SVG, '10 10 76 76'),
  },
];

const generateIcons = async () => {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const {filePath, size, svg, isOpaque} of IMAGES) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(`<body style="margin: 0; overflow: hidden">${svg}</body>`);
    await page.screenshot({path: path.join(MOBILE_DIRECTORY, filePath), omitBackground: !isOpaque});
  }
  await browser.close();
};

generateIcons();
