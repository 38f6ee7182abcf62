import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const ModalSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Hosts the sheets above `children`, which it hides from screen readers while a modal sheet is
 * open. `aria-modal` cannot: Android ignores it, and on iOS it hides only the view's siblings.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [modalSheetCount, setModalSheetCount] = useState(0);
  const isCovered = modalSheetCount > 0;
  return (
    <ModalSheetCountContext value={setModalSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would be created by its first accessibility prop, and every screen
          // would be detached and moved into it.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </ModalSheetCountContext>
  );
}

/** Counts the calling sheet as a modal one while it is mounted and `isModal` is true. */
export function useModalSheet(isModal: boolean): void {
  const setModalSheetCount = use(ModalSheetCountContext);
  useEffect(() => {
    if (!isModal) return;
    setModalSheetCount((count) => count + 1);
    return () => setModalSheetCount((count) => count - 1);
  }, [isModal, setModalSheetCount]);
}
