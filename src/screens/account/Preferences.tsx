import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useStores } from '@/hooks/useAppContext';

export function Preferences() {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { unit, theme } = useStore(settings);

  return (
    <>
      <Section title={t('account.sections.units')}>
        <SegmentedControl
          label={t('account.sections.units')}
          options={[
            { value: 'cm', label: t('account.units.cm') },
            { value: 'in', label: t('account.units.in') },
          ]}
          value={unit}
          onChange={(value) => settings.setState({ unit: value })}
        />
      </Section>
      <Section title={t('account.sections.theme')}>
        <SegmentedControl
          label={t('account.sections.theme')}
          options={[
            { value: 'dark', label: t('account.themes.dark'), icon: Moon },
            { value: 'light', label: t('account.themes.light'), icon: Sun },
            { value: 'system', label: t('account.themes.system'), icon: Smartphone },
          ]}
          value={theme}
          onChange={(value) => settings.setState({ theme: value })}
        />
      </Section>
    </>
  );
}
