import { useMemo, useState } from 'react';

import { buildImportPlan } from '../../domain/import/importPlan.js';
import { listMissingFields, proposeMapping } from '../../domain/import/mapping.js';
import { treatHeaderAsRow } from '../../domain/import/readTable.js';

/** The user's `choices` for a file, and the preview and plan that follow from them. */
export function useImportDraft(kind, target, fileTable) {
  const [proposedMapping] = useState(() => proposeMapping(fileTable.header.cells, kind.fields));
  const [initialChoices] = useState({
    mapping: proposedMapping,
    answers: {},
    hasHeader: true,
    onDuplicate: kind.canUpdate ? 'update' : 'skip',
  });
  const [choices, setChoices] = useState(initialChoices);
  const { mapping, answers, hasHeader, onDuplicate } = choices;

  const table = useMemo(
    () => (hasHeader ? fileTable : treatHeaderAsRow(fileTable)),
    [fileTable, hasHeader],
  );
  const preview = useMemo(
    () => kind.buildPreview(table, { mapping, answers }, target),
    [kind, table, mapping, answers, target],
  );
  const plan = useMemo(() => buildImportPlan(preview.rows, onDuplicate), [preview, onDuplicate]);

  return {
    ...preview,
    table,
    plan,
    proposedMapping,
    missingFields: listMissingFields(kind.fields, mapping),
    choices,
    isDirty: choices !== initialChoices,
    changeChoices: (changes) => setChoices((currentChoices) => ({ ...currentChoices, ...changes })),
  };
}
