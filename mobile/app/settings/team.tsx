import { compareText, type Member } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { MemberDialog } from '@/components/settings/MemberDialog';
import { useRows, useTable } from '@/hooks/core/useBooks';
import { t } from '@/locales';

const STATUS_TONES = { active: 'success', invited: 'info', removed: 'neutral' } as const;

export default function TeamList(): ReactElement {
  const branches = useTable('branches');
  // A cashier who deleted their account leaves a row with no address.
  const cashiers = useRows('members')
    .filter(({ role, email }) => role === 'cashier' && email)
    .sort((a, b) => Number(a.status === 'removed') - Number(b.status === 'removed') || compareText(a.email, b.email));
  const [editing, setEditing] = useState<{ member?: Member } | null>(null);

  return (
    <Screen fixed title={t('team.title')}>
      <CardList
        items={cashiers}
        keyOf={byId}
        renderCard={(member) => (
          <RecordCard
            title={member.email}
            facts={member.branchIds
              .flatMap((id) => branches.rows.get(id) ?? [])
              .map(({ name }) => ({ icon: 'storefront-outline', text: name }))}
            pills={[{ label: t(`team.statuses.${member.status}`), tone: STATUS_TONES[member.status] }]}
            onPress={() => setEditing({ member })}
          />
        )}
        empty={{ icon: 'account-multiple-outline', message: t('team.empty') }}
        add={{ label: t('team.invite'), onPress: () => setEditing({}) }}
      />
      {editing && <MemberDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
