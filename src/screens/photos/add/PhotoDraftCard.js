import { faCropSimple } from '@fortawesome/free-solid-svg-icons/faCropSimple';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../../components/cards/Card.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Chip } from '../../../components/ui/Chip.js';
import { Column, Row } from '../../../components/ui/Flex.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { getFitScale } from '../../../domain/photos/geometry.js';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../../theme/tokens.js';
import { CroppedImage } from '../crop/CroppedImage.js';

// A Card's border and horizontal padding.
const CARD_INSET = 17;

/** One photo of the review form, at `index` of its `drafts`. */
export function PhotoDraftCard({ draft, index, previewHeight, canBeCover, onCrop, onRemove }) {
  const { width } = useWindowDimensions();
  const { field: coverField } = useController({ name: 'coverPhotoId' });
  const isCover = coverField.value === draft.photoId;
  const label = `Photo ${index + 1}`;
  const bounds = { width: width - 2 * (SCREEN_PADDING + CARD_INSET), height: previewHeight };

  return (
    <Card role="group" aria-label={label}>
      <Column align="center">
        <CroppedImage
          image={draft.image}
          crop={draft.crop}
          scale={getFitScale(draft.crop, bounds)}
          label={label}
          style={{ borderRadius: RADIUS.field }}
        />
      </Column>
      <TextField
        name={`drafts.${index}.caption`}
        label="Caption"
        isLabelHidden
        placeholder="Caption, optional"
      />
      <Row shouldWrap style={{ columnGap: 8, marginVertical: -4 }}>
        <Chip label="Crop" icon={faCropSimple} variant="surface" onPress={onCrop} />
        {canBeCover && (
          <Chip
            label="Use as cover"
            icon={faStar}
            variant="surface"
            isSelected={isCover}
            onPress={() => coverField.onChange(isCover ? null : draft.photoId)}
          />
        )}
        <Column flex={1} align="flex-end" style={{ minWidth: MIN_TOUCH_SIZE, marginRight: -12 }}>
          <IconButton icon={faTrashCan} label="Remove" variant="plain" onPress={onRemove} />
        </Column>
      </Row>
    </Card>
  );
}
