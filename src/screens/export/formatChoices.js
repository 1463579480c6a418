import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';

export const FORMAT_CHOICES = {
  pdf: { label: 'PDF', description: 'For buyers', icon: faFilePdf, tone: 'danger' },
  xlsx: { label: 'XLSX', description: 'For Excel', icon: faFileExcel, tone: 'success' },
};
