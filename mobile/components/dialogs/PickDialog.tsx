import { searchable } from '@butcher/domain';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAfterKey } from '@/hooks/core/useAfterKey';
import { useDismissal } from '@/hooks/core/useDismissal';
import { color } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { ListRow } from '../data/ListRow';
import { SearchBox } from '../form/TextBox';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';
import type { Choice } from '../ui/Chips';
import { Popup } from './Popup';

export interface PickDialogProps {
  title: string;
  options: (Choice<string> & { note?: string; detail?: string })[];
  /** In place of each option's `detail`, for a list too long to word whole. */
  detailOf?(value: string): string;
  /** Shown when there are no options at all. */
  emptyMessage?: string;
  onPick(value: string): void;
  /** Offers to add one in place, starting from what was searched for. */
  onAdd?(name: string): void;
  onClose(): void;
}

const Matches = memo(function Matches({
  options,
  query,
  detailOf,
  emptyMessage,
  onPick,
}: Pick<PickDialogProps, 'options' | 'detailOf' | 'emptyMessage' | 'onPick'> & { query: string }): ReactElement {
  const { t } = useTranslation();
  const search = useMemo(
    () => searchable(options, ({ label, note = '' }) => `${label} ${note} ${note.replace(/\D/g, '')}`),
    [options],
  );
  return (
    <FlatList
      data={search(query)}
      initialNumToRender={8}
      windowSize={3}
      keyExtractor={(option) => option.value}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText tone="neutral" centred>
          {options.length > 0 ? t('common.noMatches') : emptyMessage}
        </AppText>
      }
      renderItem={({ item }) => (
        <ListRow
          label={item.label}
          note={item.note}
          trailing={
            <AppText size="small" tone="neutral" maxFontSizeMultiplier={1}>
              {detailOf?.(item.value) ?? item.detail}
            </AppText>
          }
          onPress={() => onPick(item.value)}
          style={styles.option}
        />
      )}
    />
  );
});

/** It holds its own text, so that a key draws this box first and the rest of the dialog after. */
function Search({ onSearch }: { onSearch(query: string): void }): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useAfterKey(typed);
  useEffect(() => onSearch(query), [onSearch, query]);
  return <SearchBox value={typed} onChangeText={setTyped} />;
}

export function PickDialog({
  title,
  options,
  detailOf,
  emptyMessage,
  onPick,
  onAdd,
  onClose,
}: PickDialogProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const { dismissal, dismiss } = useDismissal();
  const closeThen = (action: () => void) => async () => {
    await dismiss();
    onClose();
    action();
  };
  const pick = useLatestCallback((value: string) => void closeThen(() => onPick(value))());
  const footer = (
    <Row>
      <ActionButton kind="quiet" grow={onAdd ? undefined : 1} label={t('common.cancel')} onPress={onClose} />
      {onAdd && (
        <ActionButton
          kind="secondary"
          grow={1}
          icon="plus"
          label={name ? t('common.addNamed', { name }) : t('common.add')}
          onPress={closeThen(() => onAdd(name))}
        />
      )}
    </Row>
  );
  return (
    <Popup fixed dismissal={dismissal} title={title} onClose={onClose} footer={footer}>
      <Search onSearch={setQuery} />
      <Matches {...{ options, detailOf, emptyMessage }} query={query} onPick={pick} />
    </Popup>
  );
}

const styles = StyleSheet.create({ option: { borderBottomWidth: 1, borderBottomColor: color.border } });
