import type { Party } from '@butcher/domain';
import { useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTable } from '@/hooks/core/useBooks';
import { usePeriod } from '@/hooks/core/usePeriod';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import type { PartyKind } from '@/hooks/parties/usePartyForm';
import { useStatement } from '@/hooks/parties/useStatement';
import { shareDocument } from '@/services/device/documents';
import { sharePicture } from '@/services/device/viewPicture';
import { color, space } from '@/styles/tokens';
import { isolate } from '@/utils/format';
import { statementDocument, wordStatement, type WordedStatement } from '@/utils/statementWording';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { Headline } from '../data/Headline';
import { FilterLine } from '../filters/FilterLine';
import { PeriodFilter } from '../filters/PeriodFilter';
import { Row } from '../layout/Row';
import { Screen, Spinner } from '../layout/Screen';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

/** More would not be drawn in time, nor fit in one picture. The PDF has them all. */
const MOST_DRAWN = 150;

function StatementSheet({ worded, ref }: { worded: WordedStatement; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const { shop, party, range, opening, lines, closing } = worded;
  return (
    // Android would otherwise flatten the view away, and there would be nothing to capture.
    <View ref={ref} collapsable={false} style={styles.sheet}>
      <AppText bold centred>{`${isolate(shop)} · ${isolate(party)}`}</AppText>
      <AppText size="small" tone="neutral" centred>
        {range}
      </AppText>
      <Headline label={closing.label} value={closing.amount} />
      <Fact bold label={t('statement.opening')} value={opening} />
      {lines.slice(0, MOST_DRAWN).map(({ id, day, title, detail, change, balance }) => (
        <Row key={id} wrap style={styles.line}>
          <View style={styles.words}>
            <AppText size="small" bold>
              {title}
            </AppText>
            <AppText size="caption" tone="neutral">
              {[day, detail].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <View style={styles.figures}>
            <AppText size="small">{change}</AppText>
            <AppText size="small" bold tone="brand">
              {balance}
            </AppText>
          </View>
        </Row>
      ))}
      <Notice tone="info" message={lines.length > MOST_DRAWN && t('statement.tooLong', { lines: lines.length })} />
      <Fact bold label={closing.label} value={closing.amount} />
    </View>
  );
}

export function StatementScreen({ kind, party }: { kind: PartyKind; party: Party }): ReactElement {
  const { t } = useTranslation();
  const { business, formats } = useShop();
  const products = useTable('products').rows;
  const period = usePeriod('thisMonth');
  const { statement, fromPhone, error, reload } = useStatement(kind, party, period.range);
  const worded =
    statement &&
    wordStatement(statement, { shop: business.name, party: party.name, formats, productOf: (id) => products.get(id) });
  const sheet = useRef<View>(null);
  const sharing = useSave();
  const button = { grow: 1, kind: 'secondary', disabled: sharing.busy } as const;

  const footer = worded && (
    <>
      <Notice message={sharing.error} />
      <SideBySide>
        {worded.lines.length <= MOST_DRAWN && (
          <ActionButton
            {...button}
            icon="image-outline"
            label={t('statement.asImage')}
            onPress={() => sharing.run(() => sharePicture(sheet, worded.fileName))}
          />
        )}
        <ActionButton
          {...button}
          icon="file-document-outline"
          label={t('statement.asPdf')}
          onPress={() => sharing.run(() => shareDocument(statementDocument(worded)))}
        />
      </SideBySide>
    </>
  );
  return (
    <Screen title={t('statement.title')} footer={footer}>
      <FilterLine>
        <PeriodFilter period={period} />
      </FilterLine>
      <Notice tone="warning" message={worded && fromPhone && t('statement.fromPhone')} />
      {worded ? (
        <StatementSheet ref={sheet} worded={worded} />
      ) : error ? (
        <EmptyState icon="cloud-off-outline" message={error} action={{ label: t('common.retry'), onPress: reload }} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It reaches into the screen's padding, so that the image has a white margin of its own.
  sheet: { gap: space.sm, marginHorizontal: -space.lg, padding: space.lg, backgroundColor: color.surface },
  line: { alignItems: 'flex-start', paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.border },
  words: { flexGrow: 1, flexBasis: '50%', flexShrink: 1 },
  figures: { alignItems: 'flex-end', marginStart: 'auto' },
});
