import type { Party } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/core/useShop';
import { usePartyForm, type PartyKind } from '@/hooks/parties/usePartyForm';
import { CheckField, NumberField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { useAnother } from '../form/useAnother';
import { ContactFields } from './NewPartyDialog';

export function PartyForm({
  kind,
  party,
  onAnother,
}: {
  kind: PartyKind;
  party?: Party;
  onAnother?(savedId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { can, formats } = useShop();
  const another = useAnother((id) => onAnother?.(id));
  const form = usePartyForm(kind, party ?? {}, another.onSaved);
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  return (
    <FormScreen
      form={form}
      title={t(`parties.${kind}.${party ? 'edit' : 'add'}`)}
      onSaveAndAdd={onAnother && another.saveWith(form)}
    >
      <ContactFields control={control} />
      {can('manageAccounts') && (
        <>
          {kind === 'customer' && (
            <NumberField
              control={control}
              name="creditLimitMinor"
              label={t('regulars.limit')}
              hint={t('regulars.limitHint')}
              suffix={formats.currency}
            />
          )}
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

export function NewPartyForm({ kind }: { kind: PartyKind }): ReactElement {
  const [lastId, setLastId] = useState<string>();
  return <PartyForm key={lastId} kind={kind} onAnother={setLastId} />;
}
