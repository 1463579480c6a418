import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';

import { Footer } from '../../components/layout/Footer.js';
import { Button } from '../../components/ui/Button.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { formatInteger } from '../../domain/format.js';
import { FORMAT_CHOICES } from './formatChoices.js';

function getHint(sections, recordCount) {
  if (sections.length === 0) return 'Choose at least one section.';
  return recordCount === 0 ? 'The file will be marked “No records”.' : null;
}

export function ExportFooter({ options, counts, errorMessage, onExport }) {
  const recordCount = options.sections.reduce((sum, section) => sum + counts[section], 0);
  return (
    <Footer>
      <Notice tone="info" message={getHint(options.sections, recordCount)} />
      <Notice tone="danger" message={errorMessage} />
      <Row gap={24}>
        <Column accessible>
          <Text variant="label">Records</Text>
          <Text variant="figure">{formatInteger(recordCount)}</Text>
        </Column>
        <Column flex={1}>
          <Button
            label={errorMessage ? 'Try again' : `Export ${FORMAT_CHOICES[options.format].label}`}
            icon={faArrowUpFromBracket}
            isDisabled={options.sections.length === 0}
            onPress={onExport}
          />
        </Column>
      </Row>
    </Footer>
  );
}
