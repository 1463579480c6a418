import { useSelector } from 'react-redux';

import { Avatar } from '../../components/ui/Avatar.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import {
  describeChangedFields,
  describeOverwrite,
  splitSummary,
} from '../../domain/activity/events.js';
import { formatTime, getMemberName, getVehicleName, joinDetails } from '../../domain/format.js';
import { useRecord } from '../../hooks/useRecord.js';
import { selectView } from '../../store/selectors.js';
import { useEventLink } from './useEventLink.js';

function OverwriteNotice({ event, actorName }) {
  const otherEditorName = getMemberName(useRecord('members', event.otherEditorId));
  const message = useSelector((state) =>
    describeOverwrite(event, { actorName, otherEditorName, replica: selectView(state) }),
  );

  return (
    <Column style={{ marginTop: 6 }}>
      <Notice icon={null} message={message} />
    </Column>
  );
}

export function EventRow({ event }) {
  const openRecord = useEventLink(event);
  const vehicle = useRecord('vehicles', event.entity === 'vehicle' ? null : event.vehicleId);
  const actorName = getMemberName(event.actorName && { displayName: event.actorName });
  const { prefix, subject, suffix } = splitSummary(event);

  const content = (
    <Row align="flex-start" gap={12} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      <Avatar name={event.actorName} />
      <Column flex={1}>
        <Text>
          <Text variant="bodyStrong">{actorName}</Text> {prefix}
          <Text variant="bodyStrong">{subject}</Text>
          {suffix}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            describeChangedFields(event),
            vehicle && getVehicleName(vehicle),
            formatTime(event.at),
          )}
        </Text>
        {event.isOverwrite && <OverwriteNotice event={event} actorName={actorName} />}
      </Column>
    </Row>
  );
  return openRecord ? <Touchable onPress={openRecord}>{content}</Touchable> : content;
}
