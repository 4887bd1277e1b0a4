import { useQuery } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatByteLength } from '@/domain/byteLength';
import { useStores } from '@/hooks/useAppContext';

export function StorageUsage({ cloudByteLength }: { cloudByteLength: number | undefined }) {
  const { t } = useTranslation();
  const { localData, session } = useStores();
  const ownerId = useStore(session, (state) => state.ownerId);
  const { data: localByteLength } = useQuery({
    queryKey: ['localByteLength', ownerId],
    queryFn: localData.getState().getUsedByteLength,
  });

  return (
    <Section title={t('account.sections.storage')}>
      <ListGroup>
        <ListRow
          icon={Smartphone}
          label={t('account.storage.phone')}
          trailing={<ByteLength value={localByteLength} />}
        />
        {cloudByteLength !== undefined && (
          <ListRow
            icon={Cloud}
            label={t('account.storage.cloud')}
            trailing={<ByteLength value={cloudByteLength} />}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function ByteLength({ value }: { value: number | undefined }) {
  return <Text color="textSecondary">{value === undefined ? '—' : formatByteLength(value)}</Text>;
}
