import { Component, type ReactNode } from 'react';

import { reportError } from '@/lib/crashes';

import { noteMapFailure } from './use-map-shown';

type State = { hasFailed: boolean };

/** No task needs the map, so a broken one must not take its screen down with it. */
export class MapBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
    noteMapFailure();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
