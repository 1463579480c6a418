import { useState } from 'react';

import { formatInteger, getToday } from '../../../domain/format.js';
import { sortServiceParts } from '../../../domain/service/history.js';
import {
  convertToPartDraft,
  copyPartDrafts,
  createPartDraft,
} from '../../../domain/service/partDrafts.js';
import { findServiceType } from '../../../domain/service/serviceTypes.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecordsBy } from '../../../hooks/useRecordsBy.js';
import { formatMoneyInput } from './MoneyField.js';

function buildStoredValues({ entry, parts }) {
  const { vehicleId, type, title, date } = entry;
  return {
    vehicleId,
    type,
    title,
    date,
    mileage: formatInteger(entry.mileage),
    laborCost: formatMoneyInput(entry.laborCost),
    notes: entry.notes ?? '',
    parts: sortServiceParts(parts).map(convertToPartDraft),
    taskIds: [],
  };
}

/**
 * Returns the service form's default values: those of `original` (`{ entry, parts }`), or a new
 * entry for `vehicle` that the route's `params` prefill.
 */
export function useInitialValues({ original, vehicle, params }) {
  const { createId } = useDevice();
  const parts = useRecords('parts');
  const copiedEntry = useRecord('serviceEntries', params.copiedEntryId);
  const copiedParts = useRecordsBy('serviceParts', 'serviceEntryId', params.copiedEntryId);

  function buildRequestedDrafts() {
    return (params.parts ?? []).flatMap(({ partId, quantity }) => {
      const part = parts.find(({ id }) => id === partId);
      return part ? [createPartDraft({ id: createId(), part, quantity })] : [];
    });
  }

  function buildNewValues() {
    const title = copiedEntry?.title ?? params.title ?? '';
    const drafts = copiedEntry
      ? copyPartDrafts(copiedParts, parts, createId)
      : buildRequestedDrafts();
    const isPrefilled = title || drafts.length > 0 || params.shouldAddPart;
    return {
      vehicleId: params.vehicleId ?? vehicle.id,
      type: copiedEntry?.type ?? (isPrefilled ? findServiceType(title) : 'oil'),
      title,
      date: params.date ?? getToday(),
      mileage: formatInteger(params.mileage ?? vehicle.mileage),
      laborCost: '',
      notes: '',
      parts: drafts,
      taskIds: params.taskIds ?? [],
    };
  }

  const [values] = useState(() => (original ? buildStoredValues(original) : buildNewValues()));
  return values;
}
