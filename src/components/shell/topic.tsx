import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Heading, Text } from '@/components/ui/text';

export type TopicProps = { title: string; children: string };

export function Topic({ title, children }: TopicProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Heading variant="large">{title}</Heading>
      <Text>{children}</Text>
    </View>
  );
}
