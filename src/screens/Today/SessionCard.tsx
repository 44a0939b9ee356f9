import type {ReactElement} from 'react';
import {Card, ListRow} from '../../components';

export function SessionCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon="calendar-blank-outline"
        title="Nothing planned"
        subtitle="Ride as you feel today"
      />
    </Card>
  );
}
