import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {IconButton, ScreenLayout, SegmentedControl} from '../../components';
import {HeatMapView} from './HeatMapView';
import {RecordList} from './RecordList';
import {RideList} from './RideList';

const TAB_VIEWS = {rides: RideList, records: RecordList, heatMap: HeatMapView};
const TAB_OPTIONS = [
  {value: 'rides', label: 'History'},
  {value: 'records', label: 'Records'},
  {value: 'heatMap', label: 'Heat map'},
] as const;

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<keyof typeof TAB_VIEWS>('rides');
  const TabView = TAB_VIEWS[tab];
  return (
    <ScreenLayout
      title="Rides"
      hasBackButton={false}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="map-marker-path"
            label="Routes"
            variant="header"
            onPress={() => navigation.navigate('Routes')}
          />
          <IconButton
            icon="chart-line"
            label="Fitness"
            variant="header"
            onPress={() => navigation.navigate('Fitness')}
          />
          <IconButton
            icon="tray-arrow-down"
            label="Import rides"
            variant="header"
            onPress={() => navigation.navigate('Import')}
          />
        </>
      }>
      <TabView
        header={
          <SegmentedControl
            label="View"
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
            isOnPage
          />
        }
      />
    </ScreenLayout>
  );
}
