import {
  Component,
  type ComponentType,
  type ContextType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ServicesContext } from '../../../shared/ports';

export interface FallbackProps {
  /** Mounts the boundary's children again, in their initial state. */
  onRestart(): void;
}

interface ErrorBoundaryProps extends PropsWithChildren {
  fallback: ComponentType<FallbackProps>;
}

/** Reports an error that `children` throw while rendering, and shows `fallback` in their place. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.recordError(error);
  }

  render(): ReactNode {
    const { fallback: Fallback, children } = this.props;
    return this.state.hasError ? <Fallback onRestart={() => this.setState({ hasError: false })} /> : children;
  }
}
