import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {
  Card,
  Chip,
  ChipGroup,
  SegmentedControl,
  showToast,
  SwitchRow,
} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import type {Ride} from '../../../services/rides.api';
import {useRideRecords} from '../../../services/training.api';
import {darkTheme, lightTheme, ThemeContext} from '../../../theme';
import {PreviewFrame, usePreviewSize} from '../PreviewFrame';
import type {VisibleRoute} from '../useVisibleRoute';
import {DEFAULT_FIGURE_COUNT, listFigures, MAX_FIGURE_COUNT} from './figures';
import {CARD_LAYOUTS, RideCard} from './RideCard';
import type {CardOptions} from './useCardOptions';
import {useProfile} from './useProfile';

const FORMATS = [
  {value: 'square', label: 'Square'},
  {value: 'story', label: 'Story'},
] as const;
const APPEARANCES = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

interface CardEditorProps {
  ride: Ride;
  route: VisibleRoute;
  options: CardOptions;
  onChange: (changes: Partial<CardOptions>) => void;
  /** Receives the view to capture. */
  cardRef: Ref<View>;
  privacyCard: ReactNode;
}

export function CardEditor({
  ride,
  route,
  options,
  onChange,
  cardRef,
  privacyCard,
}: CardEditorProps): ReactElement {
  const figures = listFigures(ride, useUnits());
  const records = useRideRecords(ride.id);
  const profile = useProfile(ride, route);
  const {size} = CARD_LAYOUTS[options.format];
  const previewSize = usePreviewSize(size);
  const selectedLabels =
    options.figureLabels ??
    figures.slice(0, DEFAULT_FIGURE_COUNT).map(({label}) => label);

  function toggleFigure(label: string): void {
    const figureLabels = selectedLabels.includes(label)
      ? selectedLabels.filter(selected => selected !== label)
      : [...selectedLabels, label];
    if (figureLabels.length === 0 || figureLabels.length > MAX_FIGURE_COUNT) {
      showToast(`A card shows 1 to ${MAX_FIGURE_COUNT} figures.`, 'primary');
    } else {
      onChange({figureLabels});
    }
  }

  return (
    <>
      <PreviewFrame size={previewSize}>
        {/* The scale is on the parent, so that the capture is the same on every phone. */}
        <View
          style={[
            size,
            {transform: [{scale: previewSize.width / size.width}]},
          ]}>
          <View ref={cardRef} collapsable={false} testID="ride-card">
            <ThemeContext
              value={options.appearance === 'dark' ? darkTheme : lightTheme}>
              <RideCard
                ride={ride}
                format={options.format}
                lines={route.lines}
                profile={profile}
                figures={figures.filter(({label}) =>
                  selectedLabels.includes(label),
                )}
                records={options.hasRecords ? records : []}
              />
            </ThemeContext>
          </View>
        </View>
      </PreviewFrame>
      <Card>
        <SegmentedControl
          label="Format"
          options={FORMATS}
          value={options.format}
          onChange={format => onChange({format})}
        />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCES}
          value={options.appearance}
          onChange={appearance => onChange({appearance})}
        />
      </Card>
      {privacyCard}
      <Card title="Figures" accessory={`Up to ${MAX_FIGURE_COUNT}`}>
        <ChipGroup>
          {figures.map(({label}) => (
            <Chip
              key={label}
              label={label}
              isSelected={selectedLabels.includes(label)}
              onPress={() => toggleFigure(label)}
            />
          ))}
        </ChipGroup>
        {records.length > 0 && (
          <SwitchRow
            icon="trophy-outline"
            tone="warning"
            title="Show records"
            value={options.hasRecords}
            onChange={hasRecords => onChange({hasRecords})}
          />
        )}
      </Card>
    </>
  );
}
