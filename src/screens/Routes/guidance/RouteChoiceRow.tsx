import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton, ListRow} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import {useUnits} from '../../../hooks/useUnits';
import {formatQuantity} from '../../../utils/format';
import {useGuidance} from './useGuidance';

/** The route of the ride that is about to start. */
export function RouteChoiceRow(): ReactElement {
  const navigation = useNavigation();
  const {guidance} = useAppServices();
  const units = useUnits();
  const course = useGuidance()?.course;
  return course ? (
    <ListRow
      icon="map-marker-path"
      title={course.route.name}
      subtitle={`${formatQuantity(course.line.lengthM, 'distance', units)} with directions`}
      accessory={
        <IconButton
          icon="close"
          label="Ride without a route"
          variant="floating"
          size="small"
          onPress={() => guidance.setRoute(null)}
        />
      }
    />
  ) : (
    <ListRow
      icon="map-marker-path"
      title="Follow a route"
      subtitle="Turn-by-turn directions"
      onPress={() => navigation.navigate('Routes')}
    />
  );
}
