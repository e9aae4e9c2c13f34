import { compareText, type Member } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { MemberDialog, OwnNameDialog } from '@/components/settings/MemberDialog';
import { Notice } from '@/components/ui/Notice';
import { useRows, useTable } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';

const STATUS_TONES = { active: 'success', invited: 'info', removed: 'neutral' } as const;

export default function TeamList(): ReactElement {
  const { t } = useTranslation();
  const branches = useTable('branches');
  const ownId = useShop().actor.userId;
  const rank = ({ userId, status }: Member): number => (userId === ownId ? 0 : status === 'removed' ? 2 : 1);
  // Someone who deleted their account leaves a row with no name.
  const members = useRows('members')
    .filter(({ name }) => name)
    .sort((a, b) => rank(a) - rank(b) || compareText(a.name, b.name));
  const [editing, setEditing] = useState<{ member?: Member } | null>(null);

  return (
    <Screen fixed title={t('team.title')}>
      <CardList
        items={members}
        header={<Notice tone="info" message={members.length === 1 && t('team.empty')} />}
        keyOf={byId}
        renderCard={(member) => (
          <RecordCard
            title={member.name}
            figure={t(`common.roles.${member.role}`)}
            facts={[
              !!member.email && { icon: 'email-outline', text: member.email },
              ...member.branchIds
                .flatMap((id) => branches.rows.get(id) ?? [])
                .map(({ name }) => ({ icon: 'storefront-outline' as const, text: name })),
            ]}
            pills={[{ label: t(`team.statuses.${member.status}`), tone: STATUS_TONES[member.status] }]}
            onPress={() => setEditing({ member })}
          />
        )}
        empty={{ icon: 'account-multiple-outline', message: t('team.empty') }}
        add={{ label: t('team.invite'), onPress: () => setEditing({}) }}
      />
      {editing?.member?.userId === ownId ? (
        <OwnNameDialog member={editing.member} onClose={() => setEditing(null)} />
      ) : (
        editing && <MemberDialog {...editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
