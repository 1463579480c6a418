import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { Row } from '../ui/Flex.js';
import { IconButton } from '../ui/IconButton.js';

/** Moves or removes the row at `index` of a useFieldArray. `rowName` is such as "step 2". */
export function ReorderButtons({ fieldArray, index, rowName }) {
  return (
    <Row>
      <IconButton
        icon={faArrowUp}
        label={`Move ${rowName} up`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => fieldArray.move(index, index - 1)}
      />
      <IconButton
        icon={faArrowDown}
        label={`Move ${rowName} down`}
        variant="plain"
        isDisabled={index === fieldArray.fields.length - 1}
        onPress={() => fieldArray.move(index, index + 1)}
      />
      <IconButton
        icon={faTrashCan}
        label={`Remove ${rowName}`}
        variant="plain"
        onPress={() => fieldArray.remove(index)}
      />
    </Row>
  );
}
