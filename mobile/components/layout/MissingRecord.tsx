import type { ReactElement } from 'react';
import { t } from '@/locales';
import { EmptyState } from '../ui/EmptyState';
import { goBack, Screen } from './Screen';

export function MissingRecord(): ReactElement {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="file-question-outline"
        message={t('failures.NOT_FOUND')}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </Screen>
  );
}
