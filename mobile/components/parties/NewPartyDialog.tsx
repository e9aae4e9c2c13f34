import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePartyForm, type PartyKind, type TypedParty } from '@/hooks/parties/usePartyForm';
import { FormDialog } from '../dialogs/FormDialog';
import { TextField } from '../form/fields';

export function ContactFields({ control }: { control: Control<TypedParty> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} required />
      <TextField control={control} name="phone" label={t('parties.phone')} inputMode="tel" />
    </>
  );
}

interface NewPartyDialogProps {
  kind: PartyKind;
  name: string;
  onAdded(id: string): void;
  onClose(): void;
}

/** Adds a supplier or customer without leaving the form that needs one. */
export function NewPartyDialog({ kind, name, onAdded, onClose }: NewPartyDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = usePartyForm(kind, { name }, (id) => {
    onClose();
    onAdded(id);
  });
  return (
    <FormDialog form={form} title={t(`parties.${kind}.add`)} onClose={onClose}>
      <ContactFields control={form.control} />
    </FormDialog>
  );
}
