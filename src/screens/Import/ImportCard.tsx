import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Card, ListRow, ProgressBar} from '../../components';
import type {ImportListItem} from '../../services/imports.api';
import {formatImportCounts, STOPPED_TEXT} from './importText';
import {ResultRow} from './ResultRow';

/** An import with one result shows it in place. Any other opens its results. */
export function ImportCard({item}: {item: ImportListItem}): ReactElement {
  const navigation = useNavigation();
  const {id, filename, state, progress, firstResult} = item;
  const resultCount =
    item.importedCount + item.duplicateCount + item.refusedCount;

  if (state === 'complete' && resultCount === 1 && firstResult) {
    return (
      <Card>
        <ResultRow result={firstResult} />
      </Card>
    );
  }
  const counts = formatImportCounts(item);
  const row = (
    {
      pending: {
        icon: 'progress-clock',
        tone: 'primary',
        subtitle: resultCount > 0 ? `Importing\n${counts}` : 'Importing',
      },
      complete: {icon: 'folder-zip-outline', tone: 'success', subtitle: counts},
      failed: {
        icon: 'alert-circle-outline',
        tone: 'error',
        subtitle: STOPPED_TEXT,
      },
    } as const
  )[state];
  return (
    <Card>
      <ListRow
        {...row}
        title={filename}
        onPress={
          resultCount > 0
            ? () => navigation.navigate('ImportResults', {importId: id})
            : undefined
        }
      />
      {state === 'pending' && (
        <ProgressBar label={`Importing ${filename}`} fraction={progress} />
      )}
    </Card>
  );
}
