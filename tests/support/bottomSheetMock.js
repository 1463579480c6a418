import { useImperativeHandle } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Unlike the library's own mock, closing calls `onClose`, which delivers a sheet's result. */
export default function BottomSheet({ ref, children, onClose }) {
  useImperativeHandle(ref, () => ({ close: onClose, forceClose: onClose }));
  return children;
}
