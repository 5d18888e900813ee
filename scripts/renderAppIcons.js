// Renders the icons in assets/ from assets/logo.svg. Usage: node scripts/renderAppIcons.js
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const which = require('which');
const { expo: appConfig } = require('../app.json');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoWidth: 720, background: appConfig.backgroundColor },
  // Android shows only a centered circle of these two: 61% and 67% of the side.
  { fileName: 'adaptive-icon.png', size: 1024, logoWidth: 490 },
  { fileName: 'splash-icon.png', size: 1024, logoWidth: 640 },
  // Android draws only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, logoWidth: 92 },
];

// The wing is larger than the pilot, so the logo looks centered when it is slightly lower.
function buildPage(logoSvg, { logoWidth, background = 'transparent' }) {
  return `
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
      svg { width: ${logoWidth}px; translate: 0 5%; }
    </style>
    ${logoSvg}`;
}

async function renderIcons() {
  const logoSvg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildPage(logoSvg, icon));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, icon.fileName),
      omitBackground: !icon.background,
    });
  }
  await browser.close();
}

renderIcons();
