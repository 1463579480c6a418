import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { IconButton } from '../../../components/ui/IconButton.js';
import { MenuButton } from '../../../components/ui/MenuButton.js';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useGarage } from '../../../hooks/useGarage.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useToast } from '../../../hooks/useToast.js';
import { useSetCoverPhoto } from '../useSetCoverPhoto.js';
import { CaptionSheet } from './CaptionSheet.js';

/** The viewer's header buttons: Share, and an Editor's menu. */
export function PhotoActions({ photo }) {
  const { canEdit } = useGarage();
  const { sharing } = useDevice();
  const { openSheet } = useSheets();
  const showToast = useToast();
  const deleteRecord = useConfirmedDelete();
  const vehicle = useRecord('vehicles', photo.vehicleId);
  const setCoverPhoto = useSetCoverPhoto(vehicle);
  const uri = usePhotoUri(photo, 'file');

  async function sharePhoto() {
    try {
      await sharing.shareFile(uri, { mimeType: 'image/jpeg', title: 'Share photo' });
    } catch {
      showToast({ message: 'The photo could not be shared. Try again.', tone: 'danger' });
    }
  }

  const editCaption = () => openSheet(CaptionSheet, { title: 'Edit caption', photo });
  const deletePhoto = () =>
    deleteRecord({
      type: 'photo/delete',
      id: photo.id,
      title: 'Delete this photo?',
      message: 'It is deleted for the whole team.',
    });
  const coverAction =
    vehicle.coverPhotoId === photo.id
      ? { label: 'Stop using as cover', icon: faCarSide, onPress: () => setCoverPhoto(null) }
      : { label: 'Use as cover', icon: faStar, onPress: () => setCoverPhoto(photo.id) };
  const actions = [
    { label: 'Edit caption', icon: faPen, onPress: editCaption },
    !photo.serviceEntryId && coverAction,
    { label: 'Delete photo', icon: faTrashCan, isDestructive: true, onPress: deletePhoto },
  ];

  return (
    <>
      <IconButton
        icon={faArrowUpFromBracket}
        label="Share photo"
        isDisabled={!uri}
        onPress={sharePhoto}
      />
      {canEdit && <MenuButton label="Photo options" title="Photo" actions={actions} />}
    </>
  );
}
