import { useGarage } from '../../hooks/useGarage.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { ErrorState } from '../states/ErrorState.js';
import { ListSkeleton } from '../states/Skeleton.js';
import { Screen } from './Screen.js';
import { SyncBanner } from './SyncBanner.js';

/** A Screen that shows the garage's records: it adds the sync banner and the first-load states. */
export function GarageScreen({ header, footer, skeleton = <ListSkeleton />, children }) {
  const { status } = useGarage();
  const { engine } = useRuntime();

  return (
    <Screen header={header} footer={status === 'ready' && footer}>
      <SyncBanner />
      {status === 'loading' && skeleton}
      {status === 'error' && (
        <ErrorState
          title="Garage not loaded"
          message="This phone needs a connection once to fetch the garage. Its records are safe."
          onRetry={() => engine.pull()}
        />
      )}
      {status === 'ready' && children}
    </Screen>
  );
}
