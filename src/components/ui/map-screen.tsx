import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasPainted } from '@/hooks/use-has-painted';
import { useLayout } from '@/hooks/use-layout';

import { Column } from './column';
import { Screen, type ScreenProps } from './screen';
import { ScreenFrame, TitleBlock } from './screen-parts';
import { ScrollBody } from './scroll-body';
import { StatusStrips } from './status-strips';
import { Surface } from './surface';
import { TopBar } from './top-bar';

const MAP_SHARE = 0.4;

export type MapScreenProps = Pick<
  ScreenProps,
  'title' | 'subtitle' | 'footer' | 'back' | 'children'
> & {
  /** Fills its box. Without one, this is a plain screen. */
  map: ReactNode;
  /** Follows the children, and the map too where that is inside the page. */
  details?: ReactNode;
};

/** A full-bleed map above a panel. Where room is short the words come first, and the map after. */
export function MapScreen({ map, details, children, ...screen }: MapScreenProps): ReactElement {
  const { title, subtitle, footer, back } = screen;
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { isShort } = useLayout();
  const hasPainted = useHasPainted();

  if (!map || isShort) {
    return (
      <Screen {...screen}>
        {children}
        {map ? <View className="h-64 overflow-hidden rounded-3xl">{map}</View> : null}
        {details}
      </Screen>
    );
  }

  return (
    <ScreenFrame title={title}>
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        <TopBar back={back} buttonFill="card" />
      </View>
      <View role="main" className="flex-1">
        <View className="z-0 bg-surface" style={{ height: height * MAP_SHARE + top }}>
          {hasPainted ? map : null}
        </View>
        <Surface
          fill="page"
          className="-mt-6 flex-1 overflow-hidden rounded-t-3xl border-t border-line"
        >
          <StatusStrips />
          <ScrollBody footer={hasPainted ? footer : null}>
            <Column className="gap-5 py-6">
              <TitleBlock title={title} subtitle={subtitle} />
              {hasPainted ? children : null}
              {hasPainted ? details : null}
            </Column>
          </ScrollBody>
        </Surface>
      </View>
    </ScreenFrame>
  );
}
