/** Renders the launcher icons, notification icon and launch logo from assets/logo.svg. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './lib/chromium.ts';
import { loadEnvironmentFile } from './lib/environment.ts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Itacate/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 128;
// Keep in step with drawable/ic_launcher_background.xml.
const BACKGROUND = 'linear-gradient(135deg, #17A672, #0F6F50, #0C4A38)';

// Android tints these icons and reads only their alpha channel. The filter keeps the logo's light
// colours, whose green channel is above two thirds, and cuts out the folds, band and knot.
const MONOCHROME_FILTER = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="monochrome" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 6 0 0 -3.5" />
      <feComposite in2="SourceAlpha" operator="in" />
    </filter>
  </svg>`;

interface Icon {
  path: string;
  size: number;
  /** The logo's size as a fraction of `size`. */
  logoScale: number;
  background?: 'square' | 'circle';
  isMonochrome?: boolean;
}

function listAndroidIcons(density: string, scale: number): Icon[] {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  // Launchers show only the central 66 dp circle of an adaptive icon's 108 dp layers.
  const adaptiveLayer = { size: 108 * scale, logoScale: 0.48 };
  return [
    { path: `${mipmap}/ic_launcher.png`, size: 48 * scale, logoScale: 0.7, background: 'circle' },
    { path: `${mipmap}/ic_launcher_foreground.png`, ...adaptiveLayer },
    { path: `${mipmap}/ic_launcher_monochrome.png`, ...adaptiveLayer, isMonochrome: true },
    {
      path: `${drawable}/notification_icon.png`,
      size: 24 * scale,
      logoScale: 1,
      isMonochrome: true,
    },
    { path: `${drawable}/launch_logo.png`, size: LAUNCH_LOGO_SIZE * scale, logoScale: 1 },
  ];
}

const icons: Icon[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(entry => listAndroidIcons(...entry)),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoScale: 0.76,
    background: 'square',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_SIZE * scale,
    logoScale: 1,
  })),
];

function buildHtml({ size, logoScale, background, isMonochrome }: Icon): string {
  return `
    <body style="margin: 0">
      ${MONOCHROME_FILTER}
      <div style="display: grid; place-items: center; width: ${size}px; height: ${size}px;
          background: ${background ? BACKGROUND : 'none'};
          border-radius: ${background === 'circle' ? '50%' : 0}">
        <div style="display: grid; width: ${size * logoScale}px;
            filter: ${isMonochrome ? 'url(#monochrome)' : 'none'}">
          ${readFileSync('assets/logo.svg', 'utf8')}
        </div>
      </div>
    </body>`;
}

loadEnvironmentFile();
const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
const page = await browser.newPage();
for (const icon of icons) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(buildHtml(icon));
  await page.screenshot({ path: icon.path, omitBackground: icon.background !== 'square' });
}
await browser.close();
