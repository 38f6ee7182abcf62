import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { INTERFACE_SPRING } from '~/theme/motion';
import { ThemeProvider, useActiveColorScheme, usePalette } from '~/theme/theme-provider';

import { RoundButton } from './round-button';
import { useModalSheet } from './sheet-provider';
import { TitleBlock } from './title-block';

const TITLE_LENGTH_FOR_LARGE_TYPE = 14;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  overline?: string;
  /** Shown beside the title, such as a status tag. */
  titleAccessory?: ReactNode;
  /** A non-modal sheet has no backdrop, so the screen behind it stays usable. */
  isModal?: boolean;
  /** The largest share of the window's height that the sheet covers. Taller content scrolls. */
  maxHeightFraction?: number;
  /**
   * Rendered in a portal at the root: it sees the app's providers and this theme, but no context
   * of its screen. Put text fields in a `ModalDialog` instead, which avoids the keyboard.
   */
  children: ReactNode;
  testID?: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** Replaces the default, which screen readers announce as an adjustable control in English. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={style} />;
}

function DragHandle({ color }: { color: string }): ReactElement {
  return (
    <View
      className="my-[9px] h-1 w-10 self-center rounded-full"
      style={{ backgroundColor: color }}
    />
  );
}

/** Keeps scrolling content from showing behind the home bar. */
function SafeAreaCover({
  color,
  ...props
}: BottomSheetFooterProps & { color: string }): ReactElement {
  return (
    <BottomSheetFooter {...props}>
      <View style={{ height: useSafeAreaInsets().bottom, backgroundColor: color }} />
    </BottomSheetFooter>
  );
}

/** A bottom sheet that fits its content. It is hidden while its screen is not focused. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return props.isOpen && isFocused ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  overline,
  titleAccessory,
  isModal = true,
  maxHeightFraction = 0.86,
  children,
  testID,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useModalSheet(isModal);
  // A screen reader's focus does not move to a sheet by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the dismissal that unmounting causes, which is not the user's.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={INTERFACE_SPRING}
      topInset={insets.top}
      maxDynamicContentSize={height * maxHeightFraction}
      backdropComponent={isModal ? Backdrop : undefined}
      backgroundComponent={Background}
      backgroundStyle={{
        backgroundColor: palette.surface,
        borderColor: palette.border,
        borderWidth: 1,
        borderTopLeftRadius: 30,
        borderTopRightRadius: 30,
        marginHorizontal: -1,
      }}
      handleComponent={() => <DragHandle color={palette.border} />}
      footerComponent={(props) => <SafeAreaCover {...props} color={palette.surface} />}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeProvider
          colorScheme={colorScheme}
          style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        >
          <View
            role="dialog"
            aria-label={title}
            aria-modal={isModal}
            onAccessibilityEscape={onClose}
            testID={testID}
            className="gap-3 px-5"
          >
            <View className="flex-row items-center gap-3">
              <TitleBlock
                overline={overline}
                accessory={titleAccessory}
                title={title}
                titleVariant={title.length > TITLE_LENGTH_FOR_LARGE_TYPE ? 'figure' : 'title'}
              />
              <RoundButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
                className="self-start"
              />
            </View>
            {children}
          </View>
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
