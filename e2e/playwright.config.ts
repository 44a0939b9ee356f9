import {defineConfig} from '@playwright/test';
import {findChromium} from './support/chromium';
import {VIEWPORT} from './support/variant';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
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
    {name: 'flows', testDir: 'flows'},
    ...(['light', 'dark'] as const).map(colorScheme => ({
      name: colorScheme,
      testDir: 'screens',
      use: {colorScheme, deviceScaleFactor: 2},
    })),
  ],
});
