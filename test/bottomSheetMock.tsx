// Jest has no layout, so the real sheet never finishes closing, and the library's mock is always open.
import { useImperativeHandle, useState } from 'react';

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
