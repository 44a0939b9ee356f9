import {parseISO} from 'date-fns';
import {FormikProvider, useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {object} from 'yup';
import {
  Card,
  ConfirmSheet,
  FormTextField,
  ListRow,
  showToast,
  Text,
} from '../../../components';
import {DateField} from '../../../components/DateField';
import {FormLayout} from '../../../components/FormLayout';
import {getErrorText} from '../../../services/apiError';
import {
  useDeleteHistoryEntry,
  useSaveHistoryEntry,
} from '../../../services/users.api';
import {formatDay, formatIsoDate} from '../../../utils/format';
import {formatDecimalInput, parseDecimal} from '../../../utils/numberInput';
import type {SettingsScreenProps} from '../types';
import {useHistoryField} from './historyFields';

/** Adds a dated FTP or weight, or edits or deletes `route.params.entry`. */
export function HistoryEntryScreen({
  route,
}: SettingsScreenProps<'HistoryEntry'>): ReactElement {
  const {kind, entry, isDeletable} = route.params;
  const {label, noun, unit, inputMode, hint, schema} = useHistoryField(kind);
  const today = formatIsoDate(new Date());
  const saveEntry = useSaveHistoryEntry(kind);
  const deleteEntry = useDeleteHistoryEntry(kind);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const initialText = formatDecimalInput(
    entry ? entry.value / unit.size : null,
  );
  const form = useFormik({
    initialValues: {text: initialText, date: entry?.date ?? today},
    validationSchema: object({text: schema}),
    onSubmit({text, date}) {
      // The rounded text of an unedited entry must not replace its stored value.
      const value =
        entry && text === initialText
          ? entry.value
          : parseDecimal(text) * unit.size;
      saveEntry.mutate(
        {value, date},
        {onSuccess: () => showToast(`${label} saved`)},
      );
    },
  });
  const {date} = form.values;

  return (
    <FormikProvider value={form}>
      <FormLayout
        title={`${entry ? 'Edit' : 'Update'} ${noun}`}
        mutation={deleteEntry.isSuccess ? deleteEntry : saveEntry}>
        <Card>
          <FormTextField
            name="text"
            label={label}
            unit={unit.symbol}
            inputMode={inputMode}
            hint={hint}
          />
        </Card>
        <Card>
          {entry ? (
            <ListRow
              icon="calendar-blank-outline"
              title="Applies from"
              subtitle={formatDay(parseISO(date))}
            />
          ) : (
            <DateField
              label="Applies from"
              value={date}
              maxDate={today}
              onChange={value => void form.setFieldValue('date', value)}
            />
          )}
          <Text variant="caption" color="textMuted">
            Rides from this day until your next entry use this {noun}.
          </Text>
        </Card>
        {isDeletable && (
          <Card>
            <ListRow
              title={`Delete this ${noun}`}
              icon="trash-can-outline"
              tone="error"
              accessory={null}
              onPress={() => setIsConfirmingDelete(true)}
            />
          </Card>
        )}
        <ConfirmSheet
          isVisible={isConfirmingDelete && !deleteEntry.isSuccess}
          title={`Delete this ${noun}?`}
          message={`Its rides will use a neighbouring entry’s ${noun} instead.`}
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
