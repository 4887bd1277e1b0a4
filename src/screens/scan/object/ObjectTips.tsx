import { useMutation } from '@tanstack/react-query';
import Armchair from 'lucide-react-native/icons/armchair';
import Orbit from 'lucide-react-native/icons/orbit';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useStores } from '@/hooks/useAppContext';

import { ScanIllustration } from '../ScanIllustration';

const TIPS = [
  { name: 'space', icon: Orbit },
  { name: 'light', icon: Sun },
  { name: 'surface', icon: Armchair },
] as const;

export function ObjectTips({ onStart }: { onStart: (sessionId: string) => void }) {
  const { t } = useTranslation();
  const { scanSessions } = useStores();
  const start = useMutation({ mutationFn: () => scanSessions.getState().startSession() });

  return (
    <Screen
      title={t('scan.object.title')}
      footer={
        <>
          <ErrorNotice error={start.error} />
          <Button
            label={t('scan.object.start')}
            isLoading={start.isPending}
            onPress={() => {
              start.mutate(undefined, { onSuccess: onStart });
            }}
          />
        </>
      }
    >
      <ScanIllustration subject="object" />
      <Text variant="bodyLarge" color="textSecondary">
        {t('scan.object.intro')}
      </Text>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`scan.object.tips.${name}.title`)}
            description={t(`scan.object.tips.${name}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
