import type {ReactElement} from 'react';
import {Card, ListRow} from '../../components';

export function FuelCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon="food-apple-outline"
        title="No meals yet"
        subtitle="Nothing logged today"
      />
    </Card>
  );
}
