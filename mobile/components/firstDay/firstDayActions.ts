import type { ImportKind } from '@butcher/domain';
import { router } from 'expo-router';
import { i18n } from '@/locales';
import type { Action } from '@/utils/screenParts';

export function importAction(kind: ImportKind): Required<Action> {
  return {
    icon: 'file-import-outline',
    label: i18n.t(`imports.${kind}.title`),
    onPress: () => router.navigate(`/${kind}/import`),
  };
}

export function starterCutsAction(): Required<Action> {
  return { icon: 'cow', label: i18n.t('starterCuts.title'), onPress: () => router.navigate('/products/starter') };
}
