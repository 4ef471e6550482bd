import type { ReactElement, ReactNode } from 'react';

import { FormatContext, useCurrentFormat } from '@/hooks/use-format';

export function FormatScope({ children }: { children: ReactNode }): ReactElement {
  return <FormatContext value={useCurrentFormat()}>{children}</FormatContext>;
}
