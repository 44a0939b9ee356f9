import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Card, Chip, Column, Row, Stat, StatGrid} from '../../../components';
import {sumMacros} from '../../../services/macros';
import {formatDay, formatNumber, formatTime} from '../../../utils/format';
import {MACRONUTRIENTS} from '../nutrients';
import {MealPhoto} from '../MealPhoto';
import {createMealItem} from './draftItem';
import {MacroSplit} from './MacroSplit';
import {useMealLog} from './MealLogContext';
import {MealTimeSheet} from './MealTimeSheet';

const PHOTO_SIZE = 88;

/** The draft's totals, time and photo. */
export function SummaryCard(): ReactElement {
  const {draft, changeDraft} = useMealLog();
  const [isEditingTime, setIsEditingTime] = useState(false);
  const totals = sumMacros(draft.items.map(createMealItem));
  return (
    <Card>
      <StatGrid columnCount={4}>
        <Stat label="kcal" value={formatNumber(totals.kcal)} color="primary" />
        {MACRONUTRIENTS.map(({key, label, unit}) => (
          <Stat
            key={key}
            label={label}
            value={formatNumber(totals[key])}
            unit={unit}
          />
        ))}
      </StatGrid>
      <MacroSplit macros={totals} />
      <Row>
        <Column gap="none" align="flex-start" isFlexible>
          <Chip
            icon="clock-outline"
            label={`${formatDay(parseISO(draft.localDate))} ${formatTime(new Date(draft.ts))}`}
            onPress={() => setIsEditingTime(true)}
          />
          {draft.photo && (
            <Chip
              icon="image-remove-outline"
              label="Remove photo"
              onPress={() => changeDraft({photo: null})}
            />
          )}
        </Column>
        {draft.photo && (
          <MealPhoto
            mediaId={draft.photo.id}
            localPath={draft.photo.file?.path}
            size={PHOTO_SIZE}
          />
        )}
      </Row>
      {isEditingTime && (
        <MealTimeSheet onClose={() => setIsEditingTime(false)} />
      )}
    </Card>
  );
}
