// The real sheet needs native layout events to open and close, and its shipped mock never closes.
// The browser tests cover the real one.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const { ScrollView, View } = jest.requireActual('react-native');

  function BottomSheetModal({ ref, children }) {
    const [isOpen, setIsOpen] = useState(false);
    useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss: () => setIsOpen(false) }));
    return isOpen ? <Portal>{children}</Portal> : null;
  }

  return {
    __esModule: true,
    default: View,
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
    BottomSheetBackdrop: () => null,
    BottomSheetScrollView: ScrollView,
    BottomSheetView: View,
  };
});
