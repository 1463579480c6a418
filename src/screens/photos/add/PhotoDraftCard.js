import { faCropSimple } from '@fortawesome/free-solid-svg-icons/faCropSimple';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/cards/Card.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Chip } from '../../../components/ui/Chip.js';
import { Column, Row } from '../../../components/ui/Flex.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { getFitScale } from '../../../domain/photos/geometry.js';
import { useColors } from '../../../hooks/useColors.js';
import { RADIUS, SCREEN_PADDING } from '../../../theme/tokens.js';
import { CroppedImage } from '../crop/CroppedImage.js';

// A Card's border and horizontal padding.
const CARD_INSET = 17;
const PREVIEW = { minHeight: 52, overflow: 'hidden', borderRadius: RADIUS.field };
const TOP_RIGHT = { position: 'absolute', top: 4, right: 4 };

/** One photo of the review form, at `index` of its `drafts`. */
export function PhotoDraftCard({ draft, index, previewHeight, canBeCover, onCrop, onRemove }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { field: coverField } = useController({ name: 'coverPhotoId' });
  const isCover = coverField.value === draft.photoId;
  const label = `Photo ${index + 1}`;
  const bounds = { width: width - 2 * (SCREEN_PADDING + CARD_INSET), height: previewHeight };

  return (
    <Card role="group" aria-label={label}>
      <Column
        align="center"
        justify="center"
        style={[PREVIEW, { backgroundColor: colors.neutralBackground }]}
      >
        <CroppedImage
          image={draft.image}
          crop={draft.crop}
          scale={getFitScale(draft.crop, bounds)}
          label={label}
        />
        <View style={TOP_RIGHT}>
          <IconButton icon={faTrashCan} label="Remove" size={36} onPress={onRemove} />
        </View>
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
      </Row>
    </Card>
  );
}
