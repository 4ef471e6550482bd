import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, type Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import { moveFocus } from '@/lib/focus';

import { Column } from './column';
import { DragToClose, preloadGestures } from './gestures';
import { IconButton } from './icon-button';
import { SETTLE_MS } from './screen-parts';
import { ScrollBody } from './scroll-body';
import { Surface } from './surface';
import { lastPressedControl } from './tappable';
import { Heading } from './text';
import { ThemeScope } from './theme-scope';

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children?: ReactNode;
};

/** A modal panel from the bottom. Its button, a drag, the backdrop, Escape and Back all close it. */
export function Sheet({ isOpen, ...rest }: SheetProps): ReactElement | null {
  useEffect(preloadGestures, []);
  return isOpen ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ onClose, title, footer, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const isStill = useReducedMotion();
  const heading = useRef<NativeText>(null);
  useFocusReturn();

  const titleText = (
    <Heading ref={heading} className={isCramped ? '' : 'flex-1'} pointerEvents="none">
      {title}
    </Heading>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isStill || Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => moveFocus(heading.current)}
    >
      {/* A browser mounts a modal outside the app's root, where the colours are set. */}
      <ThemeScope name={theme.name}>
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 16 }}
        >
          <View onAccessibilityEscape={onClose} className="w-full max-w-column shrink self-center">
            <DragToClose onClose={onClose}>
              {(handle) => (
                <Surface fill="card" className="shrink rounded-t-3xl border-t border-line">
                  <Column className="pb-2 pt-2">
                    {handle}
                    <View
                      pointerEvents="box-none"
                      className="flex-row items-center justify-end gap-3 pt-2"
                    >
                      {isCramped ? null : titleText}
                      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                    </View>
                  </Column>
                  <ScrollBody footer={footer}>
                    <Column className="gap-4 pb-6 pt-1">
                      {isCramped ? titleText : null}
                      {children}
                    </Column>
                  </ScrollBody>
                </Surface>
              )}
            </DragToClose>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

/** Gives the focus back to the control that opened the sheet. A browser's modal does so itself. */
function useFocusReturn(): void {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const opener = lastPressedControl();
    return () => void setTimeout(() => moveFocus(opener.current), SETTLE_MS);
  }, []);
}
