import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { useAdapters } from '../adapters/AdaptersContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRegisterOpenSheet } from '../hooks/useOpenSheetCount';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { useBottomInset } from '../navigation/useBottomClearance';
import { createUseStyles, useTheme } from '../theme';
import { askToDiscardChanges } from './Confirmation';
import { SheetBackdrop } from './SheetBackdrop';
import { SurfaceContext } from './Surface';

export const SheetContext = createContext(false);

/**
 * A bottom sheet as tall as its content. It opens when mounted and slides away when unmounted.
 * While `isDirty`, closing it asks first.
 */
export function Sheet({ label, isDirty = false, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { backButton } = useAdapters();
  const { motion, spacing } = useTheme();
  const { height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const modalRef = useRef(null);
  // The content outlives this component in the library's portal, where React state can't reach it.
  const [lifecycle] = useState(() => createStore(() => ({ isClosing: false })));
  useRegisterOpenSheet();
  useAnnouncement(label);

  const closeIfOpen = () => {
    if (!lifecycle.getState().isClosing) onClose();
  };
  const requestClose = async () => {
    if (isDirty && !(await askToDiscardChanges(t))) return;
    closeIfOpen();
  };
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  // The library treats this function as a component type, so a new one would remount the backdrop.
  const renderBackdrop = useCallback(
    (backdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={() => requestCloseRef.current()} />
    ),
    [],
  );

  useEffect(() => {
    const modal = modalRef.current;
    lifecycle.setState({ isClosing: false });
    modal.present();
    return () => {
      lifecycle.setState({ isClosing: true });
      // Unmounting alone leaves the sheet in its portal if it has not begun to slide in yet.
      modal.dismiss();
      Keyboard.dismiss();
    };
  }, [lifecycle]);
  useEffect(() => backButton.addListener(() => requestCloseRef.current()), [backButton]);

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      maxDynamicContentSize={height - topInset}
      enablePanDownToClose={!isDirty}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: motion.normalMs, easing: Easing.out(Easing.cubic) }}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library also reports the end of the slide that unmounting starts.
      onDismiss={closeIfOpen}
    >
      <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          // A flattened view would not get VoiceOver's escape gesture.
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: bottomInset }]}
        >
          <SheetContext value>
            <SurfaceContext value>{children}</SurfaceContext>
          </SheetContext>
          <ClosingGuard lifecycle={lifecycle} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A closing sheet slides other controls under the finger, so it ignores a repeated tap. */
function ClosingGuard({ lifecycle }) {
  const { isClosing } = useStore(lifecycle);
  return isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    ...sizes.sheetHandle,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
