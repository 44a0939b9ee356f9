import type {ComponentProps, ReactElement} from 'react';
import {Card, ListRow, ScreenLayout} from '../../../components';

const SECTIONS: Record<string, ComponentProps<typeof ListRow>[]> = {
  'Stored in your account': [
    {
      icon: 'account-outline',
      title: 'Profile',
      subtitle:
        'Your email, name, birth year, sex, height, weight, FTP, bike and time zone, to sign you in and work out your numbers.',
    },
    {
      icon: 'map-marker-path',
      title: 'Rides and routes',
      subtitle:
        'Positions, altitude, speed, heart rate, cadence and power of the rides you record or import, and the routes you save.',
    },
    {
      icon: 'sleep',
      title: 'Sleep and recovery',
      subtitle:
        'Sleep stages, heart rate, HRV, blood oxygen and temperature, if you pair a ring.',
    },
    {
      icon: 'food-apple-outline',
      title: 'Meals',
      subtitle: 'What you log, with the photos you take.',
    },
    {
      icon: 'message-text-outline',
      title: 'Plan and coach',
      subtitle: 'Your sessions, and what you and the coach have written.',
    },
    {
      icon: 'bluetooth',
      title: 'Lights and ring',
      subtitle: 'Their Bluetooth ids, and your lights’ names and presets.',
    },
  ],
  'Only on this phone': [
    {
      icon: 'cellphone',
      title: 'Sensors, maps and display',
      subtitle: 'Your sensor pairings, downloaded maps and Ride Mode fields.',
    },
  ],
  'Never collected': [
    {
      icon: 'eye-off-outline',
      tone: 'success',
      title: 'No ads or tracking',
      subtitle: 'The app has no advertising or analytics code.',
    },
    {
      icon: 'crosshairs-off',
      tone: 'success',
      title: 'No location history between rides',
      subtitle:
        'Outside a ride, your position is used only to show the map and plan a route.',
    },
  ],
};

export function CollectedDataScreen(): ReactElement {
  return (
    <ScreenLayout title="What we collect">
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Card key={title} title={title}>
          {rows.map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </Card>
      ))}
    </ScreenLayout>
  );
}
