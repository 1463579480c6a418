import { useMemo } from 'react';
import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { Column } from '../ui/Flex.js';
import { SectionHeader } from '../ui/Section.js';
import { RecordList } from './RecordList.js';

const CELL = { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 };
const FIRST_CELL = {
  borderTopWidth: 1,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
};
const LAST_CELL = { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card };

function flattenSections(sections) {
  const cells = [];
  for (const section of sections) {
    cells.push({ type: 'header', section });
    section.items.forEach((item, index) => cells.push({ type: 'row', section, item, index }));
  }
  return cells;
}

function getCellKey({ section, item }) {
  return `${section.key ?? section.title}:${item?.id ?? ''}`;
}

function getCellType(cell) {
  return cell.type;
}

/**
 * A virtualized list whose sections look like RowGroups. A section is { key, title?, trailing?,
 * items }, an item has an `id`, and `header` scrolls above the first section.
 */
export function GroupedList({ sections, renderRow, header, footer, ...listProps }) {
  const colors = useColors();
  const cells = useMemo(() => flattenSections(sections), [sections]);
  const surface = { borderColor: colors.border, backgroundColor: colors.surface };

  function renderCell({ item: { type, section, item, index } }) {
    if (type === 'header') {
      return (
        <View style={{ paddingTop: section.title ? 4 : SCREEN_PADDING }}>
          {section.title && <SectionHeader title={section.title} trailing={section.trailing} />}
        </View>
      );
    }
    const isLast = index === section.items.length - 1;
    return (
      <View style={[CELL, surface, index === 0 && FIRST_CELL, isLast && LAST_CELL]}>
        {renderRow(item, section)}
      </View>
    );
  }

  return (
    <RecordList
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      ListHeaderComponent={header ? <ListMargin>{header}</ListMargin> : null}
      ListFooterComponent={footer ? <ListMargin>{footer}</ListMargin> : null}
      {...listProps}
    />
  );
}

function ListMargin({ children }) {
  return (
    <Column gap={12} style={{ paddingTop: SCREEN_PADDING }}>
      {children}
    </Column>
  );
}
