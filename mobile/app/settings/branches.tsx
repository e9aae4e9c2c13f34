import { compareText, type Branch } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId, CardList } from '@/components/data/CardList';
import { RecordCard } from '@/components/data/RecordCard';
import { Screen } from '@/components/layout/Screen';
import { BranchDialog } from '@/components/settings/BranchDialog';
import { useRows } from '@/hooks/core/useBooks';
import { useShop } from '@/hooks/core/useShop';

export default function BranchList(): ReactElement {
  const { t } = useTranslation();
  const activeId = useShop().branch.id;
  const branches = [...useRows('branches')].sort(
    (a, b) => Number(a.archived) - Number(b.archived) || compareText(a.name, b.name),
  );
  const [editing, setEditing] = useState<{ branch?: Branch } | null>(null);

  return (
    <Screen fixed title={t('branches.title')}>
      <CardList
        items={branches}
        keyOf={byId}
        renderCard={(branch) => (
          <RecordCard
            title={branch.name}
            facts={[{ icon: 'storefront-outline', text: t(branch.archived ? 'common.archived' : 'branches.inUse') }]}
            pills={[branch.id === activeId && { label: t('branches.active'), tone: 'success' }]}
            onPress={() => setEditing({ branch })}
          />
        )}
        empty={{ icon: 'storefront-outline', message: t('branches.add') }}
        add={{ label: t('branches.add'), onPress: () => setEditing({}) }}
      />
      {editing && <BranchDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
