import { confirmsName } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { deleteAccount } from '@/services/entities/safety';
import { isolate } from '@/utils/format';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

export function useDeletionForm(): SavingForm<{ confirm: string }> {
  const { t } = useTranslation();
  const { name } = useShop().business;
  return useSavingForm({
    schema: z.object({
      confirm: z.string().refine((typed) => confirmsName(typed, name), t('safety.notTheName', { name: isolate(name) })),
    }),
    defaults: { confirm: '' },
    save: ({ confirm }) => deleteAccount(confirm),
  });
}
