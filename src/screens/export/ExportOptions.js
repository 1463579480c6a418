import { RowGroup } from '../../components/cards/Card.js';
import { SwitchRow } from '../../components/forms/SwitchField.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { CheckMark } from '../../components/ui/Checkbox.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Column } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Section } from '../../components/ui/Section.js';
import { formatCount } from '../../domain/format.js';
import { FORMATS } from '../../reports/formats.js';
import { SECTION_LABELS } from '../../reports/sections.js';
import { FORMAT_CHOICES } from './formatChoices.js';
import { OptionTile } from './OptionTile.js';
import { ScopeRow } from './ScopeRow.js';

const RECORD_NOUNS = {
  specs: ['spec'],
  service: ['entry', 'entries'],
  installed: ['part'],
  photos: ['photo'],
  inventory: ['part'],
  tasks: ['task'],
  shopping: ['item'],
  checklists: ['run'],
};

function FormatTiles({ format, onChange }) {
  return (
    <Column role="radiogroup" aria-label="Format">
      <EqualColumns gap={8}>
        {Object.entries(FORMAT_CHOICES).map(([value, { label, description, icon, tone }]) => (
          <OptionTile
            key={value}
            role="radio"
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} size={32} />}
            isChecked={value === format}
            onPress={() => onChange(value)}
          />
        ))}
      </EqualColumns>
    </Column>
  );
}

function SectionTiles({ options, counts, onToggle }) {
  return (
    <EqualColumns gap={8}>
      {FORMATS[options.format].sections.map((section) => {
        const isChecked = options.sections.includes(section);
        return (
          <OptionTile
            key={section}
            role="checkbox"
            title={SECTION_LABELS[section]}
            subtitle={formatCount(counts[section], ...RECORD_NOUNS[section])}
            leading={<CheckMark isChecked={isChecked} size={24} />}
            isChecked={isChecked}
            onPress={() => onToggle(section)}
          />
        );
      })}
    </EqualColumns>
  );
}

export function ExportOptions({ options, counts, filterDescription, onChange, onToggleSection }) {
  return (
    <ScrollBody>
      <RowGroup>
        <ScopeRow vehicleId={options.vehicleId} onChange={(vehicleId) => onChange({ vehicleId })} />
        {filterDescription && (
          <SwitchRow
            label="Only matching entries"
            description={filterDescription}
            isOn={options.isFiltered}
            onChange={(isFiltered) => onChange({ isFiltered })}
          />
        )}
      </RowGroup>
      <FormatTiles format={options.format} onChange={(format) => onChange({ format })} />
      <Section title="Include">
        <SectionTiles options={options} counts={counts} onToggle={onToggleSection} />
        <RowGroup>
          <SwitchRow
            label="Costs"
            description="Prices, totals and receipt photos"
            isOn={options.hasCosts}
            onChange={(hasCosts) => onChange({ hasCosts })}
          />
          <SwitchRow
            label="Notes"
            description="What you and the crew wrote"
            isOn={options.hasNotes}
            onChange={(hasNotes) => onChange({ hasNotes })}
          />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
