import { TextField } from '../../../components/forms/TextField.js';
import { formatMoney } from '../../../domain/format.js';
import { useGarage } from '../../../hooks/useGarage.js';

export function MoneyField(fieldProps) {
  const { currency } = useGarage().garage;
  return <TextField kind="decimal" placeholder={formatMoney(0, currency)} {...fieldProps} />;
}
