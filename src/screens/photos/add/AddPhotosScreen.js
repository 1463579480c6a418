import { useFieldArray } from 'react-hook-form';
import * as v from 'valibot';

import { RemovedScreen } from '../../../components/states/RemovedScreen.js';
import { getVehicleName } from '../../../domain/format.js';
import { getCenteredCrop } from '../../../domain/photos/geometry.js';
import { photoSchema } from '../../../domain/validation/index.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useValidatedForm } from '../../../hooks/useValidatedForm.js';
import { useAlbum } from '../useAlbum.js';
import { ReviewStep } from './ReviewStep.js';
import { SourceStep } from './SourceStep.js';

const formSchema = v.object({
  drafts: v.array(v.looseObject(photoSchema.entries)),
  coverPhotoId: v.nullable(v.string()),
});

/** Adds photos to a vehicle's gallery or, with the route param `serviceEntryId`, to that entry. */
export function AddPhotosScreen({ route }) {
  const { vehicleId, serviceEntryId = null } = route.params;
  const { createId } = useDevice();
  const vehicle = useRecord('vehicles', vehicleId);
  const entry = useRecord('serviceEntries', serviceEntryId);
  const album = useAlbum(vehicleId, serviceEntryId);
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { drafts: [], coverPhotoId: null },
  });
  const fieldArray = useFieldArray({ control: form.control, name: 'drafts' });
  const isRemoved = serviceEntryId ? !entry : !vehicle;

  function createDraft({ uri, width, height }) {
    const image = { uri, width, height };
    return {
      photoId: createId(),
      image,
      crop: getCenteredCrop(image, null),
      aspectRatio: null,
      caption: '',
    };
  }

  if (fieldArray.fields.length > 0) {
    // While a save is under way, the album already has some of the drafts.
    const queuedCount = album.photos.filter(({ id }) =>
      fieldArray.fields.some(({ photoId }) => photoId === id),
    ).length;
    return (
      <ReviewStep
        form={form}
        fieldArray={fieldArray}
        target={{ vehicleId, serviceEntryId }}
        remainingCount={album.remainingCount + queuedCount}
        isRemoved={isRemoved}
      />
    );
  }

  if (isRemoved) return <RemovedScreen recordName={vehicle ? 'service entry' : 'vehicle'} />;
  return (
    <SourceStep
      album={album}
      albumName={entry?.title ?? getVehicleName(vehicle)}
      onImages={(images) => fieldArray.replace(images.map(createDraft))}
    />
  );
}
