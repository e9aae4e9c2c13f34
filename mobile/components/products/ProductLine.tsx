import type { Product } from '@butcher/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, size } from '@/styles/tokens';
import { IconAction } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

interface ProductLineProps {
  product: Product | undefined;
  /** Under the name. */
  note?: string;
  onRemove(): void;
  /** The line's one field. */
  children: ReactNode;
}

/** A product, a figure and a way to take the line off. */
export function ProductLine({ product, note, onRemove, children }: ProductLineProps): ReactElement {
  const { t } = useTranslation();
  const name = product?.name;
  return (
    <Row wrap style={styles.line}>
      <View style={styles.name}>
        <AppText bold typed>
          {name}
        </AppText>
        {note && (
          <AppText size="caption" tone="neutral">
            {note}
          </AppText>
        )}
      </View>
      <Row style={styles.field}>
        {children}
        <IconAction
          icon="close"
          tint={color.secondary}
          label={t('purchases.removeLine', { name })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 110, minHeight: size.target, justifyContent: 'center' },
  field: { flexGrow: 1, flexBasis: 190, gap: 0, alignItems: 'flex-start' },
});
