import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { goBack, Screen } from './Screen';

export function MissingRecord(): ReactElement {
  const { t } = useTranslation();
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
