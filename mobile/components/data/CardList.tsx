import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedRows } from '@/hooks/core/useHistory';
import { color, space } from '@/styles/tokens';
import type { Action } from '@/utils/screenParts';
import { ActionButton } from '../buttons/ActionButton';
import { Spinner } from '../layout/Screen';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

interface CardListProps<Item> {
  /** Rows on this phone, or what `useHistory` returns. */
  items: Item[] | PagedRows<Item>;
  renderCard(item: Item): ReactElement;
  keyOf(item: NoInfer<Item>): string;
  /** Totals, search and chips. It scrolls with the list. */
  header?: ReactNode;
  empty: EmptyStateProps;
  add?: Action;
}

export const byId = ({ id }: { id: string }): string => id;

/** The one list of cards. It goes in a `fixed` screen. */
export function CardList<Item>({ items, renderCard, keyOf, header, empty, add }: CardListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const paged = Array.isArray(items) ? null : items;
  const rows = Array.isArray(items) ? items : items.rows;
  const whenEmpty = paged?.error
    ? {
        icon: 'cloud-off-outline' as const,
        message: paged.error,
        action: { label: t('common.retry'), onPress: paged.reload },
      }
    : empty;
  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderCard(item)}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Notice tone="warning" message={rows.length > 0 && !!paged?.error && t('common.recentOnly')} />
          </View>
        }
        ListEmptyComponent={paged?.loading ? <Spinner /> : <EmptyState {...whenEmpty} />}
        onEndReached={paged?.loadMore}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {/* Under the list, since a floating button would cover a row's figure. */}
      {add && (
        <View style={styles.add}>
          <ActionButton icon="plus" {...add} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  header: { gap: space.sm, marginBottom: space.xs },
  add: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: color.border },
});
