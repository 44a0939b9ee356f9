import {type ReactElement, useState} from 'react';
import licences from '../../assets/licences.json';
import {Card, ListRow, ScreenLayout, Sheet, Text} from '../../components';

type Licence = (typeof licences)[number];

const DATA_CREDITS = {
  'Maps and routes': '© OpenStreetMap contributors, Open Database License',
  'World overview': 'Natural Earth, public domain',
  Foods: 'USDA FoodData Central, public domain',
  'Packaged products': 'Open Food Facts, Open Database License',
  'Photo recognition': 'EfficientNet-Lite0, Apache-2.0',
  'Map labels': 'Noto Sans, SIL Open Font License 1.1',
};

export function LicencesScreen(): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <ScreenLayout title="Licences">
      <Card title="Data">
        {Object.entries(DATA_CREDITS).map(([title, credit]) => (
          <ListRow key={title} title={title} subtitle={credit} />
        ))}
      </Card>
      <Card title="Open-source software">
        {licences.map(licence => (
          <ListRow
            key={licence.name}
            title={licence.name}
            subtitle={licence.identifier}
            onPress={licence.text ? () => setOpenLicence(licence) : undefined}
          />
        ))}
      </Card>
      {openLicence && (
        <Sheet
          isVisible
          title={openLicence.name}
          onClose={() => setOpenLicence(null)}>
          <Text variant="caption" color="textMuted">
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </ScreenLayout>
  );
}
