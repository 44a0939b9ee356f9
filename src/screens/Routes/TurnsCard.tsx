import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Card, IconDisc, Row, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {Route} from '../../services/routes.api';
import {formatCount, formatQuantity} from '../../utils/format';
import {countTurns} from './RouteStats';
import {MANEUVER_ICONS} from './routeText';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 50;

export function TurnsCard({route}: {route: Route}): ReactElement {
  const units = useUnits();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const turnCount = countTurns(route);
  return (
    <Card title="Directions" accessory={formatCount(turnCount, 'turn')}>
      {turnCount === 0 && route.waypoints.length === 0 && (
        <Text color="textMuted">
          No turns were found on the roads Chainring knows. You can still follow
          the line, and you’ll hear if you leave it.
        </Text>
      )}
      {route.turns.slice(0, rowCount).map((turn, index) => (
        <Row key={index} accessible>
          <IconDisc name={MANEUVER_ICONS[turn.maneuver]} size={40} />
          <Text style={styles.instruction}>{turn.instruction}</Text>
          <Text variant="caption" color="textMuted">
            {formatQuantity(turn.distanceM, 'distance', units)}
          </Text>
        </Row>
      ))}
      {rowCount < route.turns.length && (
        <Button
          label="Show more"
          variant="secondary"
          size="small"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({instruction: {flex: 1}});
