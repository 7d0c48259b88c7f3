import i18next from 'i18next';
import { Component } from 'react';
import type { ReactNode } from 'react';
import { reportCrash } from '../shared/device/crashReports';
import { LoadFailure } from '../shared/ui/LoadFailure';

type CrashBoundaryProps = { children: ReactNode };

export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <LoadFailure
        message={i18next.t('crash')}
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
