import { faArrowsUpDown } from '@fortawesome/free-solid-svg-icons/faArrowsUpDown';
import { faCircleStop } from '@fortawesome/free-solid-svg-icons/faCircleStop';
import { faClipboardCheck } from '@fortawesome/free-solid-svg-icons/faClipboardCheck';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faOilCan } from '@fortawesome/free-solid-svg-icons/faOilCan';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';

import { IconTile } from '../../components/ui/IconTile.js';

const APPEARANCES = {
  oil: { icon: faOilCan, tone: 'warning' },
  brakes: { icon: faCircleStop, tone: 'danger' },
  tech_prep: { icon: faClipboardCheck, tone: 'info' },
  suspension: { icon: faArrowsUpDown, tone: 'success' },
  engine: { icon: faGear, tone: 'neutral' },
  other: { icon: faWrench, tone: 'neutral' },
};

export function ServiceTypeTile({ type, size }) {
  return <IconTile {...APPEARANCES[type]} size={size} />;
}
