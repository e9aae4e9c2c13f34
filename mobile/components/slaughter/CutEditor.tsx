import { LIMITS } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useFieldArray, type FieldValues } from 'react-hook-form';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import { useShop } from '@/hooks/core/useShop';
import { useProducts } from '@/hooks/products/useProducts';
import { typedLine } from '@/hooks/slaughter/cutLines';
import { t } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';
import { PickDialog } from '../dialogs/PickDialog';
import { Section } from '../layout/Section';
import { NewProductDialog } from '../products/ProductForm';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { CutRow, type CutRowProps, type LineLists, type ListName } from './CutRow';

interface CutEditorProps<Typed extends FieldValues> extends Pick<CutRowProps, 'weighPieces' | 'Note'> {
  form: SavingForm<Typed>;
  list: ListName & keyof Typed;
  /** The other list of the same record: a product is in one or the other, and they share the limit on lines. */
  sibling?: ListName & keyof Typed;
  children?: ReactElement;
}

/** A headed list of products with their weights. Its children go above the add button. */
export function CutEditor<Typed extends FieldValues>({
  form,
  list,
  sibling,
  children,
  ...row
}: CutEditorProps<Typed>): ReactElement {
  const { control, getValues, setFocus } = form as unknown as SavingForm<LineLists>;
  const name: ListName = list;
  const { formats } = useShop();
  const products = useProducts();
  const { fields: lines, append, remove } = useFieldArray({ control, name });
  const [step, setStep] = useState<'picking' | 'full' | { newName: string } | null>(null);

  const listed = (): Set<string> =>
    new Set([...getValues(name), ...(sibling ? getValues(sibling as ListName) : [])].map((line) => line.productId));
  const add = (productId: string): void =>
    append(typedLine(productId), { focusName: `${name}.${lines.length}.weightG` });
  const taken = step === 'picking' ? listed() : null;

  return (
    <Section title={t(`cutEditor.${name}.title`)}>
      <AppText size="small" tone="neutral">
        {t(`cutEditor.${name}.hint`)}
      </AppText>
      {lines.map(({ id, productId }, index) => (
        <CutRow key={id} {...row} {...{ control, setFocus, productId, index, remove }} list={name} />
      ))}
      {children}
      <Notice message={step === 'full' && t('fieldErrors.tooMany', { limit: LIMITS.lines })} />
      <ActionButton
        kind="secondary"
        icon="plus"
        label={t(`cutEditor.${name}.add`)}
        onPress={() => setStep(listed().size < LIMITS.lines ? 'picking' : 'full')}
      />
      {taken && (
        <PickDialog
          title={t(`cutEditor.${name}.add`)}
          options={products
            .filter(({ id, archived }) => !archived && !taken.has(id))
            .map(({ id, name, priceMinor, unit }) => ({
              value: id,
              label: name,
              detail: formats.price(priceMinor, unit),
            }))}
          emptyMessage={t('cutEditor.noProducts')}
          onPick={add}
          onAdd={(newName) => setStep({ newName })}
          onClose={() => setStep(null)}
        />
      )}
      {step && typeof step === 'object' && (
        <NewProductDialog name={step.newName} onAdded={add} onClose={() => setStep(null)} />
      )}
    </Section>
  );
}
