import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasPainted } from '@/hooks/use-has-painted';

import { Brand } from './brand';
import { Column } from './column';
import { ScreenFrame, TitleBlock } from './screen-parts';
import { ScrollBody } from './scroll-body';
import { StatusStrips } from './status-strips';
import { TopBar, type TopBarProps } from './top-bar';

export type ScreenProps = Pick<TopBarProps, 'back' | 'step' | 'hasHelp'> & {
  title: string;
  subtitle?: string;
  /** The main action, pinned under the content. */
  footer?: ReactNode;
  isTab?: boolean;
  /** A field takes the focus on arrival, so the heading leaves it there. */
  hasAutoFocus?: boolean;
  children?: ReactNode;
};

export function Screen({
  title,
  subtitle,
  footer,
  isTab = false,
  hasAutoFocus = false,
  back = !isTab,
  children,
  ...bar
}: ScreenProps): ReactElement {
  const hasPainted = useHasPainted();
  return (
    <ScreenFrame title={title}>
      <TopBar back={back} {...bar}>
        {back ? null : <Brand />}
      </TopBar>
      <View role="main" className="flex-1">
        <StatusStrips />
        <ScrollBody footer={hasPainted ? footer : null} isTab={isTab}>
          <Column className="grow gap-6 pb-6 pt-3">
            <TitleBlock
              title={title}
              subtitle={subtitle}
              takesFocus={!hasAutoFocus}
              keepsScroll={isTab}
            />
            {hasPainted ? children : null}
          </Column>
        </ScrollBody>
      </View>
    </ScreenFrame>
  );
}
