import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { useIsCompactHeight } from './contexts';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['90%'];

interface SheetProps {
  visible: boolean;
  /** Called when the user dismisses the sheet; the parent then sets `visible` to false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Stays at the bottom, clear of the scroll and drag gestures that would cancel a hold. Makes the sheet tall. */
  pinned?: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** A modal bottom sheet as tall as its content. Keep text fields out of it. */
export function Sheet({ visible, onClose, title, children, pinned }: SheetProps) {
  const { t } = useTranslation('common');
  // Undefined for a sheet that belongs to no screen.
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // BottomSheetModal never opens again after `dismiss` is called while it is closed.
  const isPresentedRef = useRef(false);
  const isCompact = useIsCompactHeight();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, spacing.lg);
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  // Sheets render above the navigator, so this one would cover the next screen.
  useEffect(() => (visible ? navigation?.addListener('blur', onClose) : undefined), [visible, navigation, onClose]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [visible, onClose]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!pinned}
      enableContentPanningGesture={!pinned}
      snapPoints={pinned ? TALL_SNAP_POINTS : undefined}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView role="dialog" aria-modal aria-label={title} stickyHeaderIndices={[0]}>
        <View>
          <View style={styles.header}>
            <Text role="heading" variant={isCompact ? 'subheadline' : 'headline'} maxScale={1.35} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: pinned ? spacing.lg : bottomInset }]}>{children}</View>
      </BottomSheetScrollView>
      {pinned && <View style={[styles.pinned, { paddingBottom: bottomInset }]}>{pinned}</View>}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  pinned: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
