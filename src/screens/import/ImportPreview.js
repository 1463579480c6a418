import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';

import { StatRow, StatTile } from '../../components/cards/StatTile.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Text } from '../../components/ui/Text.js';
import { formatCount, joinDetails } from '../../domain/format.js';
import { countRows } from '../../domain/import/importPlan.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { ColumnMapping } from './ColumnMapping.js';
import { ImportFooter } from './ImportFooter.js';
import { ImportQuestions } from './ImportQuestions.js';
import { ImportRows } from './ImportRows.js';
import { useImportDraft } from './useImportDraft.js';

function buildRowGroups({ importedRows, skippedRows }) {
  const cleanRows = importedRows.filter((row) => !row.warning);
  return [
    { title: 'Rows to skip', rows: skippedRows, isSkipped: true },
    { title: 'Rows to check', rows: importedRows.filter((row) => row.warning) },
    { title: 'Rows to update', rows: cleanRows.filter((row) => row.status === 'existing') },
    { title: 'Rows to add', rows: cleanRows.filter((row) => row.status === 'new') },
  ];
}

function RowCounts({ rows }) {
  return (
    <StatRow>
      <StatTile label="New" count={countRows(rows, 'new')} color="success" />
      <StatTile label="Already here" count={countRows(rows, 'existing')} color="info" />
      <StatTile label="To skip" count={countRows(rows, 'skipped')} color="danger" />
    </StatRow>
  );
}

/** Calls `onImported(plan)` once the import is stored. */
export function ImportPreview({ kind, target, file, onChangeFile, onImported }) {
  const draft = useImportDraft(kind, target, file.table);
  const isMapped = draft.missingFields.length === 0;
  const confirmDiscard = useDiscardGuard({
    isDirty: draft.isDirty,
    message: 'Nothing has been imported, and your choices for this file will be lost.',
  });

  async function changeFile() {
    if (await confirmDiscard()) onChangeFile();
  }

  const header = (
    <Header
      leading="close"
      title={kind.title}
      actions={<IconButton icon={faFolderOpen} label="Choose another file" onPress={changeFile} />}
    >
      <Text variant="secondary" color="onHeaderMuted" numberOfLines={2}>
        {joinDetails(file.name, formatCount(draft.rows.length, 'row'))}
      </Text>
    </Header>
  );

  return (
    <GarageScreen
      header={header}
      footer={<ImportFooter kind={kind} target={target} draft={draft} onImported={onImported} />}
    >
      <ImportRows
        kind={kind}
        target={target}
        groups={isMapped ? buildRowGroups(draft.plan) : []}
        header={
          <>
            {isMapped && <RowCounts rows={draft.rows} />}
            <ColumnMapping fields={kind.fields} draft={draft} />
            <ImportQuestions kind={kind} draft={draft} />
          </>
        }
      />
    </GarageScreen>
  );
}
