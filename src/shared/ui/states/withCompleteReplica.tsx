import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFirstSyncRunning } from '../../sync';
import { DetailHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { StateMessage } from './EmptyState';

/**
 * For a screen of company-wide figures, which would be wrong until the first sync ends.
 * Do not wrap a form: a rebuild of the replica unmounts `WrappedScreen`.
 */
export function withCompleteReplica<Props extends object>(
  WrappedScreen: ComponentType<Props>,
  getTitle: () => string,
): ComponentType<Props> {
  return function CompleteReplicaScreen(props: Props): ReactNode {
    const { t } = useTranslation();
    if (!useIsFirstSyncRunning()) {
      return <WrappedScreen {...props} />;
    }
    return (
      <Screen header={<DetailHeader title={getTitle()} />}>
        <StateMessage
          housePhase="frame"
          title={t('states.syncingTitle')}
          message={t('states.syncingTotalsMessage')}
        />
      </Screen>
    );
  };
}
