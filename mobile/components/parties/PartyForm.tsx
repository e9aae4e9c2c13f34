import type { Party } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { usePartyForm, type PartyKind } from '@/hooks/parties/usePartyForm';
import { CheckField, NumberField, TextField } from '../form/fields';
import { FormScreen, leaveSaved } from '../form/FormScreen';
import { ContactFields } from './NewPartyDialog';

export function PartyForm({ kind, party }: { kind: PartyKind; party?: Party }): ReactElement {
  const { t } = useTranslation();
  const { can, formats } = useShop();
  const form = usePartyForm(kind, party ?? {}, leaveSaved);
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  return (
    <FormScreen form={form} title={t(`parties.${kind}.${party ? 'edit' : 'add'}`)}>
      <ContactFields control={control} />
      {can('manageAccounts') && (
        <>
          <NumberField
            control={control}
            name="openingBalanceMinor"
            label={t('parties.opening')}
            hint={t(`parties.${kind}.openingHint`)}
            suffix={formats.currency}
          />
          <CheckField control={control} name="opensInAdvance" label={t(`parties.${kind}.opensInAdvance`)} />
          {party && (dirtyFields.openingBalanceMinor || dirtyFields.opensInAdvance) && (
            <TextField control={control} name="reason" label={t('batches.correctReason')} required />
          )}
          {party && (
            <CheckField
              control={control}
              name="archived"
              label={t('common.archived')}
              hint={t('parties.archiveHint')}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
