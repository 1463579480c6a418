import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';

import { StatRow, StatTile } from '../../components/cards/StatTile.js';
import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { Button } from '../../components/ui/Button.js';
import { Column } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { formatInteger } from '../../domain/format.js';
import { countRows } from '../../domain/import/importPlan.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { ImportRows } from './ImportRows.js';

export function ImportReport({ kind, plan }) {
  const navigation = useNavigation();
  const { isOffline } = useSyncStatus();
  const { importedRows, skippedRows } = plan;
  const summary = (
    <>
      <Column align="center" gap={12} padding={12}>
        <IconTile icon={faCheck} tone="success" size={64} />
        <Text variant="title" align="center" role="heading">
          {`${formatInteger(importedRows.length)} imported, ${formatInteger(skippedRows.length)} skipped`}
        </Text>
      </Column>
      <StatRow>
        <StatTile label="Added" count={countRows(importedRows, 'new')} color="success" />
        {kind.canUpdate && (
          <StatTile label="Updated" count={countRows(importedRows, 'existing')} color="info" />
        )}
        <StatTile label="Skipped" count={skippedRows.length} color="danger" />
      </StatRow>
      {isOffline && (
        <Notice
          tone="info"
          message="Saved on this phone. The team gets it when you are back online."
        />
      )}
    </>
  );
  const footer = (
    <Footer>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Footer>
  );

  return (
    <GarageScreen header={<Header leading="close" title={kind.title} />} footer={footer}>
      <ImportRows
        kind={kind}
        header={summary}
        groups={[{ title: 'Skipped rows', rows: skippedRows, isSkipped: true }]}
      />
    </GarageScreen>
  );
}
