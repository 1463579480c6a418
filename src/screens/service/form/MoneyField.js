import { TextField } from '../../../components/forms/TextField.js';
import { formatMoney } from '../../../domain/format.js';
import { useGarage } from '../../../hooks/useGarage.js';

/** The field's text for a stored amount or null: "9.5" reads as "9.50". */
export function formatMoneyInput(amount) {
  return amount?.replace(/\.\d$/, '$&0') ?? '';
}

export function MoneyField(fieldProps) {
  const { currency } = useGarage().garage;
  return <TextField kind="decimal" placeholder={formatMoney(0, currency)} {...fieldProps} />;
}
