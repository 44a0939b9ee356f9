import type {ReactElement} from 'react';
import {Column, ListRow} from '../../components';
import {MAX_IMPORT_GB} from '../../services/importUploader';

export function SourceGuide(): ReactElement {
  return (
    <Column gap="lg">
      <ListRow
        icon="folder-zip-outline"
        title="Strava"
        subtitle="On strava.com, open Settings, then My Account, and request your archive. Choose the ZIP just as it arrives."
      />
      <ListRow
        icon="watch-export-variant"
        title="Garmin"
        subtitle="In your Garmin account, open Data Management, then Export Your Data. Choose the ZIP just as it arrives."
      />
      <ListRow
        icon="file-multiple-outline"
        title="Any other app or bike computer"
        subtitle={`Export FIT, GPX or TCX files. Choose several at once, or a ZIP of up to ${MAX_IMPORT_GB} GB.`}
      />
    </Column>
  );
}
