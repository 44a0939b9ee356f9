import type {ReactElement} from 'react';
import {Card, Column, Row, ScreenLayout, Text} from '../../components';
import {useChangePreferences, usePreferences} from '../../hooks/usePreferences';
import {createStyles, radii, spacing} from '../../theme';
import {getDisplayUnit, type UnitSystem} from '../../utils/units';
import {FoodUnitCard} from '../Fuel/FoodUnitCard';
import {OptionTile} from './OptionTile';

export const UNIT_LABELS: Record<UnitSystem, string> = {
  metric: 'Metric',
  imperial: 'Imperial',
};

function UnitsPreview({units}: {units: UnitSystem}): ReactElement {
  const symbols = (['speed', 'elevation', 'weight'] as const).map(
    dimension => getDisplayUnit(dimension, units).symbol,
  );
  return (
    <Column gap="none" align="center" style={useStyles().preview}>
      <Text variant="display">{getDisplayUnit('distance', units).symbol}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {symbols.join(' · ')}
      </Text>
    </Column>
  );
}

export function UnitsScreen(): ReactElement {
  const preferences = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <ScreenLayout title="Units">
      <Card title="Distance, height and weight">
        <Row role="radiogroup" aria-label="Units" align="stretch" gap="sm">
          {(['metric', 'imperial'] as const).map(units => (
            <OptionTile
              key={units}
              label={UNIT_LABELS[units]}
              isSelected={units === preferences.units}
              onPress={() => changePreferences({units})}>
              <UnitsPreview units={units} />
            </OptionTile>
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          This changes how figures are shown. Your rides and profile stay
          exactly as recorded.
        </Text>
      </Card>
      <FoodUnitCard />
    </ScreenLayout>
  );
}

const useStyles = createStyles(({colors}) => ({
  preview: {
    alignSelf: 'stretch',
    paddingVertical: spacing.lg,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
