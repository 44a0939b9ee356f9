import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner, Button, Card, Column, Row, Text} from '../../components';
import {RouteThumbnail} from '../../components/map';
import {useUnits} from '../../hooks/useUnits';
import {getErrorText} from '../../services/apiError';
import {type RouteDraft, useSaveRoute} from '../../services/routes.api';
import {createStyles} from '../../theme';
import {formatDuration, formatQuantity} from '../../utils/format';

const THUMBNAIL_SIZE = 96;

interface RouteCardProps {
  /** The id to save under. Saving twice then gives one route. */
  routeId: string;
  route: RouteDraft;
}

export function RouteCard({routeId, route}: RouteCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const saving = useSaveRoute(routeId);
  const {polyline, turns, waypoints, preference, elevation} = route;
  const name = `${formatQuantity(route.distanceM, 'distance', useUnits())} loop`;

  function saveAndOpen() {
    saving.mutate(
      {name, polyline, turns, waypoints, preference, elevation},
      {
        onSuccess: () =>
          navigation.navigate('Routes', {
            screen: 'RouteDetail',
            params: {routeId},
          }),
      },
    );
  }

  return (
    <Card style={styles.card}>
      <Row>
        <RouteThumbnail polylines={[polyline]} size={THUMBNAIL_SIZE} />
        <Column gap="none" isFlexible>
          <Text variant="captionStrong" color="primary">
            Suggested route
          </Text>
          <Text variant="heading">{name}</Text>
          <Text color="textMuted">About {formatDuration(route.durationS)}</Text>
        </Column>
      </Row>
      {saving.error && (
        <Banner tone="error" message={getErrorText(saving.error)} />
      )}
      <Button
        label="Save and view"
        variant="secondary"
        isLoading={saving.isPending}
        onPress={saveAndOpen}
      />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {borderWidth: 1, borderColor: colors.border},
}));
