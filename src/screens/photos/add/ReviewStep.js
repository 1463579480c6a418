import { useNavigation } from '@react-navigation/native';

import { RecordFormScreen } from '../../../components/forms/RecordFormScreen.js';
import { formatCount } from '../../../domain/format.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useReturnedParam } from '../../../hooks/useReturnedParam.js';
import { useSetCoverPhoto } from '../useSetCoverPhoto.js';
import { PhotoDraftCard } from './PhotoDraftCard.js';
import { useQueuePhoto } from './useQueuePhoto.js';

/** Crop, caption and cover for each draft of the form's `fieldArray`, then Save. */
export function ReviewStep({ form, fieldArray, target, remainingCount, isRemoved }) {
  const navigation = useNavigation();
  const vehicle = useRecord('vehicles', target.vehicleId);
  const queuePhoto = useQueuePhoto(target);
  const setCoverPhoto = useSetCoverPhoto(vehicle);
  const { fields: drafts, remove, update } = fieldArray;

  useReturnedParam('cropResult', ({ index, ...selection }) =>
    update(index, { ...form.getValues(`drafts.${index}`), ...selection }),
  );

  async function savePhotos(values) {
    const queuedIndexes = [];
    try {
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const [index, draft] of values.drafts.entries()) {
        await queuePhoto(draft);
        queuedIndexes.push(index);
        if (draft.photoId === values.coverPhotoId) await setCoverPhoto(draft.photoId);
      }
    } catch (error) {
      // The photo that failed is then the first, and another Save queues none twice.
      remove(queuedIndexes);
      throw error;
    }
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      title="Add photos"
      form={form}
      saveLabel={`Save ${formatCount(drafts.length, 'photo')}`}
      isRemoved={isRemoved}
      blockedReason={
        drafts.length > remainingCount
          ? `There is now room for only ${formatCount(remainingCount, 'more photo')}.`
          : null
      }
      onSave={savePhotos}
    >
      {drafts.map((draft, index) => (
        <PhotoDraftCard
          key={draft.id}
          draft={draft}
          index={index}
          previewHeight={drafts.length === 1 ? 340 : 140}
          canBeCover={!target.serviceEntryId}
          onCrop={() => navigation.navigate('CropPhoto', { index, draft })}
          onRemove={() => remove(index)}
        />
      ))}
    </RecordFormScreen>
  );
}
