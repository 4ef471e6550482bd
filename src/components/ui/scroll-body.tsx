import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';

import { Column } from './column';

const RevealContext = createContext<((part: View) => void) | null>(null);

/**
 * Scrolls a part of the content into view when a message in the footer comes to refer to it. A
 * footer that is not pinned would scroll away with its message, so then nothing moves.
 */
export function useReveal(isWanted: boolean): RefObject<View | null> {
  const part = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (isWanted && part.current) reveal?.(part.current);
  }, [isWanted, reveal]);
  return part;
}

export type ScrollBodyProps = {
  footer?: ReactNode;
  /** The tab bar below it keeps clear of the home bar already. */
  isTab?: boolean;
  children: ReactNode;
};

/** Content that scrolls above a pinned footer. Where room is short, the footer scrolls too. */
export function ScrollBody({ footer, isTab, children }: ScrollBodyProps): ReactElement {
  const { isShort } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: View): void => {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y, animated: false }),
    );
  }, []);
  const clearance = isTab ? 0 : bottom;
  const actions = footer ? (
    <Column className="gap-3 pt-3" style={{ paddingBottom: Math.max(clearance, 16) }}>
      {footer}
    </Column>
  ) : null;
  return (
    <>
      <ScrollView
        ref={scroller}
        // Lets a keyboard scroll a page that holds no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        className="focus-inside shrink grow"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : clearance }}
      >
        <View ref={content} className="grow">
          <RevealContext value={isShort ? null : reveal}>{children}</RevealContext>
        </View>
        {isShort ? actions : null}
      </ScrollView>
      {isShort || !actions ? null : <View className="border-t border-line">{actions}</View>}
    </>
  );
}
