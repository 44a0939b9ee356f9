import type {ReactElement} from 'react';
import {ScreenLayout} from '../../components';
import {RideList} from './RideList';

export function HistoryScreen(): ReactElement {
  return (
    <ScreenLayout title="Rides" hasBackButton={false} isScrollable={false}>
      <RideList />
    </ScreenLayout>
  );
}
