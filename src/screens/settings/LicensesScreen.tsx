import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { CardListScreen } from '../../components/CardListScreen';
import { Row } from '../../components/Row';
import { BackButton } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
// Metro inlines named imports, so this file is evaluated when the screen opens and not at launch.
import { packages, paragraphs } from './licenses.json';

type LicensedPackage = (typeof packages)[number];

export function LicensesScreen() {
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage>();
  return (
    <>
      <CardListScreen
        title="Licenses"
        leading={<BackButton />}
        header={
          <AppText variant="subhead" color="mutedText">
            Porthole is built with these open-source packages.
          </AppText>
        }
        items={packages}
        getKey={({ name, version }) => `${name}@${version}`}
        renderRow={item => (
          <Row
            label={item.name}
            description={`${item.version} · ${item.license}`}
            onPress={() => setSelectedPackage(item)}
          />
        )}
      />
      <Sheet
        isOpen={selectedPackage !== undefined}
        title={selectedPackage?.name}
        onDismiss={() => setSelectedPackage(undefined)}
      >
        {selectedPackage?.paragraphIndexes.map((paragraphIndex, index) => (
          <AppText key={index} variant="caption" color="secondaryText" selectable>
            {paragraphs[paragraphIndex]}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}
