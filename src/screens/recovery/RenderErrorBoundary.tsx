import { Component, type ReactNode } from 'react';

import { RenderErrorScreen } from './RenderErrorScreen';

interface BoundaryState {
  hasError: boolean;
}

/** A retry mounts the children again. The stores are above the boundary and keep their state. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
