import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useState } from 'react';

import { Card, RowGroup } from '../../components/cards/Card.js';
import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { Row } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { formatInteger } from '../../domain/format.js';
import { checkFileMetadata } from '../../domain/import/fileChecks.js';
import { ImportFileError } from '../../domain/import/ImportFileError.js';
import { readTable } from '../../domain/import/readTable.js';
import { buildTemplateBytes } from '../../domain/import/template.js';
import { MAX_IMPORT_ROWS } from '../../domain/limits.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';

const READ_FAILURE = "That file couldn't be opened. If it is in a cloud drive, download it first.";

function ColumnGuide({ fields }) {
  return (
    <Section title="Columns it can read">
      <RowGroup>
        {fields.map(({ key, label, isRequired, examples }) => (
          <Row
            key={key}
            gap={8}
            style={{ minHeight: 40, paddingHorizontal: 16, paddingVertical: 4 }}
          >
            <Text variant="secondaryStrong">{label}</Text>
            {isRequired && <Badge label="Required" tone="warning" />}
            <Text variant="secondary" align="right" style={{ flex: 1 }}>
              {examples.find(Boolean)}
            </Text>
          </Row>
        ))}
      </RowGroup>
      <Text variant="secondary" align="center">
        Your own column names work too, in any order. Up to {formatInteger(MAX_IMPORT_ROWS)} rows a
        file.
      </Text>
    </Section>
  );
}

/** Calls `onRead({ name, table })` once the user has chosen a readable file. */
export function ImportStart({ kind, target, onRead }) {
  const { pickers, files, sharing } = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);
  const { runAction, isBusy } = useExclusiveAction();

  async function chooseFile() {
    setErrorMessage(null);
    try {
      const pickedFile = await pickers.pickDocument();
      if (!pickedFile) return;
      checkFileMetadata(pickedFile);
      const { name, uri } = pickedFile;
      onRead({ name, table: readTable({ name, bytes: await files.readBytes(uri) }, kind.fields) });
    } catch (error) {
      setErrorMessage(error instanceof ImportFileError ? error.message : READ_FAILURE);
    }
  }

  async function shareTemplate() {
    setErrorMessage(null);
    try {
      const uri = await files.writeCacheFile(kind.templateName, buildTemplateBytes(kind.fields));
      await sharing.shareFile(uri, { mimeType: 'text/csv', title: kind.templateName });
    } catch {
      setErrorMessage("The template couldn't be shared. Try again.");
    }
  }

  const footer = (
    <Footer>
      <Notice message={errorMessage} tone="danger" />
      <Button
        label="Choose CSV file"
        icon={faFileImport}
        isBusy={isBusy}
        onPress={() => runAction(chooseFile)}
      />
    </Footer>
  );
  return (
    <GarageScreen header={<Header leading="close" title={kind.title} />} footer={footer}>
      <ScrollBody>
        <Card>
          <Row gap={12}>
            <IconTile icon={faFileCsv} tone="success" size={48} />
            <Text variant="title" role="heading">
              {kind.headline}
            </Text>
          </Row>
          <Text color="textMuted">
            Save it as CSV from Excel, Numbers or Google Sheets. {kind.describeOutcome(target)}
          </Text>
          <Button
            label="Share a template"
            icon={faArrowUpFromBracket}
            variant="secondary"
            onPress={shareTemplate}
          />
        </Card>
        <ColumnGuide fields={kind.fields} />
      </ScrollBody>
    </GarageScreen>
  );
}
