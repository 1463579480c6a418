import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';

import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { Button } from '../../components/ui/Button.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { countRecords } from '../../reports/model/countRecords.js';
import { describeServiceFilter } from '../../reports/model/describeServiceFilter.js';
import { ExportFooter } from './ExportFooter.js';
import { ExportOptions } from './ExportOptions.js';
import { ExportProgress, ExportResult } from './ExportStatus.js';
import { useExportJob } from './useExportJob.js';
import { useExportOptions } from './useExportOptions.js';
import { useExportScope } from './useExportScope.js';

function ExportFrame(screenProps) {
  return <GarageScreen header={<Header leading="back" title="Export" />} {...screenProps} />;
}

function ResultFooter({ onReset, onShare }) {
  return (
    <Footer>
      <EqualColumns>
        <Button label="New export" variant="secondary" onPress={onReset} />
        <Button label="Share" icon={faArrowUpFromBracket} onPress={onShare} />
      </EqualColumns>
    </Footer>
  );
}

export function ExportScreen({ route: { params = {} } }) {
  const { options, changeOptions, toggleSection } = useExportOptions(params);
  const scope = useExportScope(options.vehicleId, options.serviceFilter);
  const { job, startJob, shareFile, resetJob } = useExportJob();

  if (job.status === 'running') {
    return (
      <ExportFrame>
        <ExportProgress format={options.format} fraction={job.fraction} onCancel={resetJob} />
      </ExportFrame>
    );
  }
  if (job.status === 'ready') {
    return (
      <ExportFrame footer={<ResultFooter onReset={resetJob} onShare={() => shareFile(job.file)} />}>
        <ExportResult format={options.format} file={job.file} errorMessage={job.errorMessage} />
      </ExportFrame>
    );
  }
  if (!scope.isWholeGarage && scope.vehicles.length === 0) {
    return <RemovedScreen recordName="vehicle" />;
  }

  const counts = countRecords(scope, options);
  const footer = (
    <ExportFooter
      options={options}
      counts={counts}
      errorMessage={job.errorMessage}
      onExport={() => startJob(scope, options)}
    />
  );
  return (
    <ExportFrame footer={footer}>
      <ExportOptions
        options={options}
        counts={counts}
        filterDescription={describeServiceFilter(params.serviceFilter)}
        onChange={changeOptions}
        onToggleSection={toggleSection}
      />
    </ExportFrame>
  );
}
