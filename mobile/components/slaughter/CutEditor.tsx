import type { ReactElement } from 'react';
import { useFieldArray, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SavingForm } from '@/hooks/core/useSavingForm';
import { typedLine, type LineLists, type ListName } from '@/hooks/slaughter/cutLines';
import { useFocusLine } from '@/hooks/slaughter/useFocusLine';
import { Section } from '../layout/Section';
import { ProductChooser } from '../products/ProductChooser';
import { AppText } from '../ui/AppText';
import { CutRow, type CutRowProps } from './CutRow';

interface CutEditorProps<Typed extends FieldValues> extends Pick<CutRowProps, 'weighPieces' | 'Note'> {
  form: SavingForm<Typed>;
  list: Exclude<ListName, 'lines'> & keyof Typed;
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
  const { t } = useTranslation();
  const { control, getValues, setValue, setFocus } = form as unknown as SavingForm<LineLists>;
  const focusLine = useFocusLine(form);
  const name: Exclude<ListName, 'lines'> = list;

  const { fields: lines, append, remove } = useFieldArray({ control, name });

  const listedIds = (): string[] =>
    [...getValues(name), ...(sibling ? getValues(sibling as ListName) : [])].map((line) => line.productId);
  const add = (productId: string): void =>
    append(typedLine(productId), { focusName: `${name}.${lines.length}.weightG` });

  return (
    <Section title={t(`cutEditor.${name}.title`)}>
      <AppText size="small" tone="neutral">
        {t(`cutEditor.${name}.hint`)}
      </AppText>
      {lines.map(({ id, productId }, index) => (
        <CutRow
          key={id}
          {...row}
          {...{ control, getValues, setValue, setFocus, focusLine, productId, index, remove }}
          list={name}
        />
      ))}
      {children}
      <ProductChooser label={t(`cutEditor.${name}.add`)} listedIds={listedIds} onChoose={add} />
    </Section>
  );
}
