import { useState } from 'react';

import { Footer } from '../../../components/layout/Footer.js';
import { Header } from '../../../components/layout/Header.js';
import { Screen } from '../../../components/layout/Screen.js';
import { Button } from '../../../components/ui/Button.js';
import { Chip, ChipRow, OptionChips } from '../../../components/ui/Chip.js';
import { Column } from '../../../components/ui/Flex.js';
import { getCenteredCrop } from '../../../domain/photos/geometry.js';
import { useColors } from '../../../hooks/useColors.js';
import { CropFrame } from './CropFrame.js';

const ASPECT_RATIO_OPTIONS = [
  { label: 'Free', value: null },
  { label: '16:9', value: 16 / 9 },
  { label: '4:3', value: 4 / 3 },
  { label: 'Square', value: 1 },
  { label: '3:4', value: 3 / 4 },
];

/** Chooses the crop of the `draft` at `index` of AddPhotos, and passes it back. */
export function CropPhotoScreen({ navigation, route }) {
  const { index, draft } = route.params;
  const colors = useColors();
  const [selection, setSelection] = useState({ crop: draft.crop, aspectRatio: draft.aspectRatio });
  const [bounds, setBounds] = useState(null);

  const selectShape = (aspectRatio) =>
    setSelection({ aspectRatio, crop: getCenteredCrop(draft.image, aspectRatio) });
  const returnSelection = () =>
    navigation.popTo('AddPhotos', { cropResult: { index, ...selection } }, { merge: true });

  const footer = (
    <Footer>
      <Column gap={12}>
        <ChipRow>
          <OptionChips
            options={ASPECT_RATIO_OPTIONS}
            selectedValue={selection.aspectRatio}
            variant="surface"
            onSelect={selectShape}
          />
        </ChipRow>
        <Button label="Done" onPress={returnSelection} />
      </Column>
    </Footer>
  );
  const resetButton = <Chip label="Reset" onPress={() => selectShape(null)} />;

  return (
    <Screen header={<Header leading="close" title="Crop" actions={resetButton} />} footer={footer}>
      <Column
        flex={1}
        style={{ backgroundColor: colors.photoBackground }}
        onLayout={(event) => setBounds(event.nativeEvent.layout)}
      >
        {bounds && (
          <CropFrame
            image={draft.image}
            bounds={bounds}
            {...selection}
            onChange={(crop) => setSelection({ ...selection, crop })}
          />
        )}
      </Column>
    </Screen>
  );
}
