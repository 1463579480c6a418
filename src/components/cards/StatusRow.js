import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Row } from '../ui/Flex.js';
import { ListRow } from './ListRow.js';

/** A ListRow with a `status` element at its right or, on a narrow screen, under its subtitle. */
export function StatusRow({ status, trailing, children, ...rowProps }) {
  const isCompact = useIsCompact();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {!isCompact && status}
          {trailing}
        </>
      }
    >
      {isCompact && status && <Row style={{ marginTop: 4 }}>{status}</Row>}
      {children}
    </ListRow>
  );
}
