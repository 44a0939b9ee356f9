import {formatISO, subWeeks} from 'date-fns';
import {getData} from '../../src/services/apiClient';
import type {Account} from '../stack/signIn';

export const DEMO_PROFILE = {
  displayName: 'Mara Keller',
  weightKg: 64,
  heightCm: 171,
  birthYear: 1991,
  sex: 'female',
  ftpW: 225,
  maxHr: 188,
  bikeKg: 8.5,
  usualWeeklyHours: 6,
} as const;

const INITIAL_FTP_W = 208;
const FTP_TESTS = [
  {weeksAgo: 15, ftpW: INITIAL_FTP_W},
  {weeksAgo: 8, ftpW: 216},
  {weeksAgo: 3, ftpW: DEMO_PROFILE.ftpW},
];

export function getDemoFtpW(date: Date): number {
  const latestTest = FTP_TESTS.findLast(
    ({weeksAgo}) => subWeeks(Date.now(), weeksAgo) <= date,
  );
  return latestTest?.ftpW ?? INITIAL_FTP_W;
}

export async function seedProfile({api}: Account): Promise<void> {
  const user = await getData(api.GET('/users/me'));
  if (user.isOnboarded) {
    return;
  }
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await api.PATCH('/users/me', {body: {...DEMO_PROFILE, timezone}});
  for (const {weeksAgo, ftpW} of FTP_TESTS) {
    const date = formatISO(subWeeks(Date.now(), weeksAgo), {
      representation: 'date',
    });
    await api.PUT('/users/me/ftp-history/{date}', {
      params: {path: {date}},
      body: {ftpW},
    });
  }
}
