import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {format, parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  ListRow,
  Pill,
  ProgressBar,
  Row,
  ScreenLayout,
  showToast,
  Text,
  Touchable,
} from '../../../components';
import type {RootStackParams} from '../../../navigation/types';
import {getErrorText} from '../../../services/apiError';
import {type BlockPreview, useSaveBlock} from '../../../services/plan.api';
import {dataColors, sizes, spacing} from '../../../theme';
import {formatCount, formatDuration, formatNumber} from '../../../utils/format';
import {describeWorkout, SESSION_TYPES} from '../sessions';
import {ProjectionChart} from './ProjectionChart';

const PHASES = {
  build: {label: 'Build', tone: 'primary', color: dataColors.blue},
  recovery: {label: 'Recover', tone: 'success', color: dataColors.green},
  taper: {label: 'Taper', tone: 'warning', color: dataColors.orange},
} as const;

interface WeekCardProps {
  week: BlockPreview['weeks'][number];
  number: number;
  maxTss: number;
}

function WeekCard({week, number, maxTss}: WeekCardProps) {
  const [isOpen, setIsOpen] = useState(number === 1);
  const {color, ...phase} = PHASES[week.phase];
  const startDate = format(parseISO(week.startDate), 'd MMM');
  return (
    <Card>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.summary}>
        <Row gap="sm">
          <Column gap="none" isFlexible>
            <Text variant="heading">Week {number}</Text>
            <Text variant="caption" color="textMuted">
              {`${startDate} · ${formatDuration(week.durationS)} · ${formatNumber(week.tss)} TSS`}
            </Text>
          </Column>
          <Pill {...phase} />
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color="textMuted"
          />
        </Row>
        <ProgressBar label="Load" fraction={week.tss / maxTss} color={color} />
      </Touchable>
      {isOpen &&
        week.sessions.map(({date, workout}, index) => (
          <ListRow
            key={index}
            icon={SESSION_TYPES[workout.type].icon}
            title={workout.title}
            subtitle={`${format(parseISO(date), 'EEE')} · ${describeWorkout(workout)}`}
          />
        ))}
    </Card>
  );
}

export function BlockPreviewScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'BlockPreview'>): ReactElement {
  const {request, block} = route.params;
  const save = useSaveBlock();
  const maxTss = Math.max(1, ...block.weeks.map(({tss}) => tss));

  function saveBlock(): void {
    save.mutate(request, {
      onSuccess() {
        showToast('Block added to your plan');
        navigation.popTo('Tabs', {screen: 'PlanTab'});
      },
    });
  }

  return (
    <ScreenLayout
      title={`Your ${block.weeks.length}-week block`}
      footer={
        <>
          {save.error && (
            <Banner
              tone="error"
              message={`Not saved. ${getErrorText(save.error)}`}
            />
          )}
          {block.replacedSessionCount > 0 && (
            <Banner
              tone="warning"
              message={`This replaces ${formatCount(block.replacedSessionCount, 'planned session')} in these weeks.`}
            />
          )}
          <Button
            label="Add to my plan"
            isLoading={save.isPending}
            onPress={saveBlock}
          />
        </>
      }>
      <Card title="Where this takes you">
        <Text color="textMuted">{block.summary}</Text>
        <ProjectionChart days={block.days} />
      </Card>
      {block.weeks.map((week, index) => (
        <WeekCard
          key={week.startDate}
          week={week}
          number={index + 1}
          maxTss={maxTss}
        />
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, minHeight: sizes.touchTarget},
});
