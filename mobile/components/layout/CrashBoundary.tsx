import { Component, type ReactNode } from 'react';
import { RescueContext, type Rescue } from '@/hooks/core/useCrashRescue';
import { i18n } from '@/locales';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

/** Keeps a crash inside its own screen. The queue and the drafts live outside React, and a form's text waits here. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };
  private readonly rescue: Rescue = { hasCrashed: () => this.state.crashed, typed: new Map() };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return <RescueContext value={this.rescue}>{this.props.children}</RescueContext>;
    const retry = { label: i18n.t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen title={i18n.t('common.appName')}>
        <EmptyState icon="alert-circle-outline" message={i18n.t('common.crashed')} action={retry} />
      </Screen>
    );
  }
}
