import { useMemo, useState } from 'react';

import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { IMPORT_KINDS } from './importKinds.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportReport } from './ImportReport.js';
import { ImportStart } from './ImportStart.js';

function useImportTarget(vehicleId) {
  const { currency } = useGarage().garage;
  const parts = useRecords('parts');
  const vehicle = useRecord('vehicles', vehicleId);
  const entries = useRecordsBy('serviceEntries', 'vehicleId', vehicleId);
  return useMemo(
    () => ({ currency, parts, vehicle, entries }),
    [currency, parts, vehicle, entries],
  );
}

/** Three steps: choose a file, check the preview, read the report. */
export function ImportScreen({ route }) {
  const { kind: kindName, vehicleId = null } = route.params;
  const kind = IMPORT_KINDS[kindName];
  const target = useImportTarget(vehicleId);
  const [file, setFile] = useState(null);
  const [completedPlan, setCompletedPlan] = useState(null);

  if (kindName === 'service' && !target.vehicle) return <RemovedScreen recordName="vehicle" />;
  if (!file) return <ImportStart kind={kind} target={target} onRead={setFile} />;
  if (completedPlan) return <ImportReport kind={kind} plan={completedPlan} />;
  return (
    <ImportPreview
      kind={kind}
      target={target}
      file={file}
      onChangeFile={() => setFile(null)}
      onImported={setCompletedPlan}
    />
  );
}
