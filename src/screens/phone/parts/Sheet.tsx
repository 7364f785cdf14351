import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useRef, type ReactNode} from 'react';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollContent} from '../../../components/form/ScrollContent';
import {Label} from '../../../components/Label';
import {PaletteScope, usePalette} from '../../../components/PaletteScope';
import {Tappable} from '../../../components/Tappable';
import {TouchShield} from '../../../components/TouchShield';
import {RoundButton} from './RoundButton';

const SLIDE = {duration: 220};

const Surface = ({style}: BottomSheetBackgroundProps) => (
  <View style={style} className="pointer-events-none rounded-t-card bg-sheet" />
);

const Handle = () => (
  <View className="items-center py-2.5">
    <View className="h-1 w-10 rounded-full bg-outline" />
  </View>
);

interface Props {
  title: string;
  onClose(): void;
  /** For a sheet with unsaved changes, which a stray swipe or tap must not close. */
  holdsChanges?: boolean;
  children: ReactNode;
}

/** Open while it is mounted. The modal around it holds the focus and answers Back and Escape. */
export function Sheet({title, onClose, holdsChanges = false, children}: Props) {
  const palette = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => scroller.current?.scrollTo({y: 0, animated: false}), [title]);
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <PaletteScope
          palette={palette}
          className="flex-1 items-center bg-scrim">
          <View className="w-full max-w-column flex-1">
            {/* The modal's focus lands here first; on the sheet, still below the screen, it would scroll the page. */}
            <Tappable
              role={undefined}
              accessible={false}
              tabIndex={-1}
              className="flex-1 web:outline-none"
              onPress={() => !holdsChanges && onClose()}
            />
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose={!holdsChanges}
              enableContentPanningGesture={false}
              overDragResistanceFactor={0}
              topInset={top + 24}
              animationConfigs={SLIDE}
              backgroundComponent={Surface}
              handleComponent={Handle}
              onClose={onClose}>
              <BottomSheetScrollView
                ref={scroller}
                contentContainerStyle={{paddingBottom: bottom + 20}}>
                <ScrollContent scroller={scroller} className="gap-3 px-5">
                  <View className="flex-row items-center justify-between gap-3">
                    <Label
                      headingLevel={2}
                      size="lead"
                      weight="semibold"
                      className="shrink">
                      {title}
                    </Label>
                    <RoundButton
                      icon="close"
                      label={t('action.close')}
                      onPress={onClose}
                    />
                  </View>
                  {children}
                </ScrollContent>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
          <TouchShield key={title} />
        </PaletteScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
