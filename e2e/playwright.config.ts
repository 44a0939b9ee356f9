import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium';
import {HAS_LONG_HISTORY, VIEWPORT} from './support/variant';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A new sign-in code invalidates the previous one, and there is one long history.
  workers: HAS_LONG_HISTORY ? 1 : 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: VIEWPORT,
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, which SwiftShader provides without a GPU.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    // Software rendering makes the map's camera animations the largest cost of a flow.
    {
      name: 'flows',
      testDir: 'flows',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
    ...(['light', 'dark'] as const).map(colorScheme => ({
      name: colorScheme,
      testDir: 'screens',
      use: {colorScheme, deviceScaleFactor: 2},
    })),
  ],
});
