import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {
  Banner,
  Column,
  QueryView,
  usePagePadding,
  useRefreshControl,
} from '../../components';
import {useRecords} from '../../services/training.api';
import {RecordCard} from './RecordCard';
import {isPowerRecord} from './recordText';
import {NoRides} from './NoRides';

export function RecordList({header}: {header: ReactNode}): ReactElement {
  const query = useRecords();
  const hasEstimate = query.data?.some(
    record => isPowerRecord(record.kind) && record.source === 'estimated',
  );
  return (
    <ScrollView
      contentContainerStyle={usePagePadding()}
      refreshControl={useRefreshControl(query.refetch)}
      showsVerticalScrollIndicator={false}>
      <Column>
        {header}
        <QueryView query={query}>
          {records =>
            records.length === 0 ? (
              <NoRides
                icon="trophy-outline"
                title="No records yet"
                message="Your first ride sets them: best power, longest ride and most climbing."
              />
            ) : (
              records.map(record => (
                <RecordCard key={record.kind} record={record} />
              ))
            )
          }
        </QueryView>
        {hasEstimate && (
          <Banner
            tone="primary"
            message="Estimated records stand until a power meter gives you measured ones."
          />
        )}
      </Column>
    </ScrollView>
  );
}
