import {useNavigation} from '@react-navigation/native';
import {addDays, addWeeks, startOfISOWeek} from 'date-fns';
import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {array, object} from 'yup';
import {
  Banner,
  Button,
  Card,
  ScreenLayout,
  SwitchRow,
} from '../../../components';
import {useToday} from '../../../hooks/useToday';
import {getErrorText} from '../../../services/apiError';
import {type BlockRequest, usePreviewBlock} from '../../../services/plan.api';
import {useUser} from '../../../services/users.api';
import {formatIsoDate} from '../../../utils/format';
import {DateField} from '../../../components/DateField';
import {GoalChoice, WeekdayChoice} from './BlockChoices';
import {CountField} from './CountField';

const WEEK_COUNT = {min: 4, max: 16};
const WEEKLY_HOURS = {min: 2, max: 30};
const DEFAULT_WEEK_COUNT = 8;
const DEFAULT_WEEKLY_HOURS = 6;
const STRENGTH_MIN_WEEKLY_HOURS = 4;

const requestSchema = object({
  weekdays: array().min(1, 'Choose at least one day.'),
});

export function BlockBuilderScreen(): ReactElement {
  const navigation = useNavigation();
  const usualHours = useUser().data?.usualWeeklyHours || DEFAULT_WEEKLY_HOURS;
  const preview = usePreviewBlock();
  const monday = startOfISOWeek(useToday());
  const getSunday = (weekCount: number) =>
    formatIsoDate(addDays(addWeeks(monday, weekCount), -1));
  const {values, errors, setValues, submitForm} = useFormik<
    Required<BlockRequest>
  >({
    initialValues: {
      goal: 'fitness',
      weekdays: [1, 3, 5, 6],
      weeklyHours: Math.min(
        Math.max(Math.round(usualHours), WEEKLY_HOURS.min),
        WEEKLY_HOURS.max,
      ),
      weekCount: DEFAULT_WEEK_COUNT,
      eventDate: null,
      includesStrength: true,
    },
    validationSchema: requestSchema,
    onSubmit: request =>
      preview.mutate(request, {
        onSuccess: block =>
          navigation.navigate('BlockPreview', {request, block}),
      }),
  });
  const update = (changes: Partial<BlockRequest>) =>
    void setValues({...values, ...changes});
  const errorText =
    errors.weekdays ?? (preview.error && getErrorText(preview.error));

  return (
    <ScreenLayout
      title="Build a block"
      footer={
        <>
          {errorText ? (
            <Banner tone="error" message={String(errorText)} />
          ) : null}
          <Button
            label="Preview"
            isLoading={preview.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <Card title="What are you after?">
        <GoalChoice value={values.goal} onChange={goal => update({goal})} />
      </Card>
      <Card title="When can you train?">
        <WeekdayChoice
          value={values.weekdays}
          onChange={weekdays => update({weekdays})}
        />
        <CountField
          label="Hours a week"
          hint="At most"
          value={values.weeklyHours}
          {...WEEKLY_HOURS}
          onChange={weeklyHours => update({weeklyHours})}
        />
        {values.weeklyHours >= STRENGTH_MIN_WEEKLY_HOURS && (
          <SwitchRow
            title="Include strength"
            subtitle="One short session a week"
            value={values.includesStrength}
            onChange={includesStrength => update({includesStrength})}
          />
        )}
      </Card>
      <Card title="For how long?">
        <SwitchRow
          title="I have an event"
          subtitle="Ends with a taper, so you start fresh"
          value={values.eventDate !== null}
          onChange={hasEvent =>
            update({eventDate: hasEvent ? getSunday(DEFAULT_WEEK_COUNT) : null})
          }
        />
        {values.eventDate === null ? (
          <CountField
            label="Weeks"
            value={values.weekCount}
            {...WEEK_COUNT}
            onChange={weekCount => update({weekCount})}
          />
        ) : (
          // These bounds hold whether the block starts this week or next.
          <DateField
            label="Event day"
            value={values.eventDate}
            minDate={formatIsoDate(addWeeks(monday, WEEK_COUNT.min))}
            maxDate={getSunday(WEEK_COUNT.max)}
            onChange={eventDate => update({eventDate})}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}
