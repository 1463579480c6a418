import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field, FieldBox } from '../../components/forms/Field.js';
import { useColors } from '../../hooks/useColors.js';
import { FONT_FAMILY } from '../../theme/tokens.js';

const CURRENCY_NAMES = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  BRL: 'Brazilian real',
  CNY: 'Chinese yuan',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  AED: 'UAE dirham',
};

/** Offers the common currencies, and the form's initial one where that is another. */
export function CurrencyField() {
  const { field } = useController({ name: 'currency' });
  const [codes] = useState(() => [...new Set([field.value, ...Object.keys(CURRENCY_NAMES)])]);
  const colors = useColors();
  const textStyle = { color: colors.text, fontFamily: FONT_FAMILY.regular, fontSize: 16 };

  return (
    <Field label="Currency" hint="It labels costs. Changing it converts nothing.">
      <FieldBox>
        <Picker
          accessibilityLabel="Currency"
          selectedValue={field.value}
          onValueChange={(code) => field.onChange(code)}
          dropdownIconColor={colors.textMuted}
          itemStyle={textStyle}
          style={[
            textStyle,
            {
              flex: 1,
              minHeight: 46,
              marginHorizontal: 10,
              borderWidth: 0,
              backgroundColor: colors.surface,
            },
          ]}
        >
          {codes.map((code) => (
            <Picker.Item key={code} value={code} label={CURRENCY_NAMES[code] ?? code} />
          ))}
        </Picker>
      </FieldBox>
    </Field>
  );
}
