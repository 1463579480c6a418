import { faAnglesLeft } from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';

import { Column, Row } from '../../src/components/ui/Flex.js';
import { IconButton } from '../../src/components/ui/IconButton.js';
import { Text } from '../../src/components/ui/Text.js';
import { Touchable } from '../../src/components/ui/Touchable.js';
import { useColors } from '../../src/hooks/useColors.js';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;
const CELL = { width: `${100 / DAYS_PER_WEEK}%`, alignItems: 'center' };
const DAY = { borderRadius: 22, alignItems: 'center', justifyContent: 'center' };

function Day({ date, selectedValue, onSelect }) {
  const colors = useColors();
  const value = format(date, 'yyyy-MM-dd');
  const isSelected = value === selectedValue;

  return (
    <Touchable
      label={format(date, 'MMMM d, yyyy')}
      style={[
        DAY,
        isToday(date) && { borderWidth: 2, borderColor: colors.accent },
        isSelected && { backgroundColor: colors.accent },
      ]}
      onPress={() => onSelect(value)}
    >
      <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'onAccent' : 'text'}>
        {date.getDate()}
      </Text>
    </Touchable>
  );
}

function MonthSelector({ month, onChange }) {
  function renderButton(label, icon, monthOffset) {
    const changeMonth = () => onChange(addMonths(month, monthOffset));
    return <IconButton variant="plain" label={label} icon={icon} onPress={changeMonth} />;
  }

  return (
    <Row>
      {renderButton('Previous year', faAnglesLeft, -12)}
      {renderButton('Previous month', faChevronLeft, -1)}
      <Text variant="bodyStrong" align="center" testID="displayed-month" style={{ flex: 1 }}>
        {format(month, 'MMM yyyy')}
      </Text>
      {renderButton('Next month', faChevronRight, 1)}
      {renderButton('Next year', faAnglesRight, 12)}
    </Row>
  );
}

/** A month grid that stands in for the native date picker. */
export function DatePicker({ value, onSelect }) {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const dates = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(startOfWeek(month), index),
  );

  return (
    <Column gap={8}>
      <MonthSelector month={month} onChange={setMonth} />
      <Row>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text key={date} variant="label" align="center" style={CELL}>
            {format(date, 'EEE')}
          </Text>
        ))}
      </Row>
      <Row shouldWrap>
        {dates.map((date) => (
          <Column key={date} style={[CELL, { height: 44 }]}>
            {isSameMonth(date, month) && (
              <Day date={date} selectedValue={value} onSelect={onSelect} />
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}
