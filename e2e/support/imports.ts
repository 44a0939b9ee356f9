import type {Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {getTrackPosition, TRACKS} from '../../dev/rider';
import {PYTHON_PATH} from '../../dev/stack/python';
import {pressButton} from './accountActions';
import {test} from './fixtures';
import {openRidesTab} from './rides';

const SPEED_MS = 7;
const POINT_INTERVAL_S = 2;

type FileContents = Record<string, string | Buffer>;

export function createGpx(
  title: string,
  start: string,
  {durationS = 600, sport = 'cycling'} = {},
): string {
  const points = Array.from(
    {length: durationS / POINT_INTERVAL_S + 1},
    (_, index) => {
      const offsetS = index * POINT_INTERVAL_S;
      const {lat, lon, altM} = getTrackPosition(
        TRACKS.hills,
        offsetS * SPEED_MS,
      );
      const time = new Date(Date.parse(start) + offsetS * 1000).toISOString();
      return `<trkpt lat="${lat}" lon="${lon}"><ele>${altM}</ele><time>${time}</time></trkpt>`;
    },
  );
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>${title}</name><type>${sport}</type><trkseg>${points.join('')}</trkseg></trk></gpx>`;
}

/** Node has no ZIP writer, so this calls Python's. */
export function createZip(files: FileContents): Buffer {
  const inputDirectory = test.info().outputPath('activities');
  const zipPath = `${inputDirectory}.zip`;
  mkdirSync(inputDirectory, {recursive: true});
  for (const [filename, content] of Object.entries(files)) {
    writeFileSync(path.join(inputDirectory, filename), content);
  }
  execFileSync(PYTHON_PATH, ['-m', 'zipfile', '-c', zipPath, inputDirectory]);
  return readFileSync(zipPath);
}

export async function openImportScreen(page: Page): Promise<void> {
  await openRidesTab(page);
  await page.getByRole('button', {name: 'Import rides'}).first().click();
}

export async function chooseFiles(
  page: Page,
  files: FileContents,
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (
    await chooserEvent
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
