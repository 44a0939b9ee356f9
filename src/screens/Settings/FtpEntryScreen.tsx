import {parseISO} from 'date-fns';
import {FormikProvider, useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {object} from 'yup';
import {
  Button,
  Card,
  ConfirmSheet,
  FormTextField,
  showToast,
  Text,
} from '../../components';
import {DatePicker} from '../../components/DatePicker';
import {FormLayout} from '../../components/FormLayout';
import {getErrorText} from '../../services/apiError';
import {useDeleteFtpEntry, useSaveFtpEntry} from '../../services/users.api';
import {formatDay, formatIsoDate} from '../../utils/format';
import {formatDecimalInput, parseDecimal} from '../../utils/numberInput';
import type {SettingsScreenProps} from './types';
import {createFtpSchema} from './userForm/schema';

const schema = object({ftpW: createFtpSchema({isOptional: false})});

/** Adds a dated FTP, or edits or deletes `route.params.entry`. */
export function FtpEntryScreen({
  route,
}: SettingsScreenProps<'FtpEntry'>): ReactElement {
  const entry = route.params?.entry;
  const today = formatIsoDate(new Date());
  const saveEntry = useSaveFtpEntry();
  const deleteEntry = useDeleteFtpEntry();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useFormik({
    initialValues: {
      ftpW: formatDecimalInput(entry?.ftpW ?? null),
      date: entry?.date ?? today,
    },
    validationSchema: schema,
    onSubmit: ({ftpW, date}) =>
      saveEntry.mutate(
        {ftpW: parseDecimal(ftpW), date},
        {onSuccess: () => showToast('FTP saved')},
      ),
  });
  const {date} = form.values;

  return (
    <FormikProvider value={form}>
      <FormLayout
        title={entry ? 'Edit FTP' : 'Update FTP'}
        mutation={deleteEntry.isSuccess ? deleteEntry : saveEntry}>
        <Card>
          <FormTextField
            name="ftpW"
            label="FTP"
            unit="W"
            inputMode="numeric"
            hint="After a 20-minute test, use 95% of your average power."
          />
        </Card>
        <Card title="Applies from" accessory={formatDay(parseISO(date))}>
          <Text variant="caption" color="textMuted">
            Rides from this day until your next FTP are scored with this value.
          </Text>
          {entry === undefined && (
            <DatePicker
              value={date}
              maxDate={today}
              onChange={value => void form.setFieldValue('date', value)}
            />
          )}
        </Card>
        {route.params?.isDeletable && (
          <Card>
            <Button
              label="Delete this FTP"
              icon="trash-can-outline"
              variant="destructive"
              onPress={() => setIsConfirmingDelete(true)}
            />
          </Card>
        )}
        <ConfirmSheet
          isVisible={isConfirmingDelete && !deleteEntry.isSuccess}
          title="Delete this FTP?"
          message="Its rides will be scored with the nearest remaining FTP instead."
          confirmLabel="Delete"
          isLoading={deleteEntry.isPending}
          error={
            deleteEntry.error ? getErrorText(deleteEntry.error) : undefined
          }
          onConfirm={() => deleteEntry.mutate(date)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      </FormLayout>
    </FormikProvider>
  );
}
