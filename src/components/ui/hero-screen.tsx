import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Brand } from './brand';
import { Column } from './column';
import type { ScreenProps } from './screen';
import { ScreenFrame, TitleBlock } from './screen-parts';
import { ScrollBody } from './scroll-body';
import { StatusStrips } from './status-strips';
import { Surface } from './surface';
import { TopBar } from './top-bar';

export type HeroScreenProps = Pick<ScreenProps, 'title' | 'subtitle' | 'children'>;

/** A tab whose title stands on a navy hero, with its first child overlapping the hero's foot. */
export function HeroScreen({ title, subtitle, children }: HeroScreenProps): ReactElement {
  return (
    <ScreenFrame title={title} hasDarkTop>
      <Surface fill="hero">
        <TopBar back={false} buttonFill="heroRaised">
          <Brand />
        </TopBar>
      </Surface>
      <View role="main" className="flex-1">
        <StatusStrips />
        <ScrollBody isTab>
          <Surface fill="hero" className="rounded-b-[32px]">
            <Column className="pb-14 pt-3">
              <TitleBlock title={title} subtitle={subtitle} />
            </Column>
          </Surface>
          <Column className="-mt-9 gap-6 pb-6">{children}</Column>
        </ScrollBody>
      </View>
    </ScreenFrame>
  );
}
