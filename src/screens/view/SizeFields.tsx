import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { LengthField } from '@/components/LengthField';
import { formatLength } from '@/domain/length';
import {
  MAX_VIEW_ITEM_SIDE_CM,
  MIN_VIEW_ITEM_SIDE_CM,
  type ViewMode,
} from '@/domain/viewItem/viewItem';
import {
  formatViewItemSize,
  getSizePresets,
  type SideResult,
} from '@/domain/viewItem/viewItemSize';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { spacing } from '@/theme/tokens';

import type { SideName, SizeForm } from './useSizeForm';

export function SizeFields({ mode, form }: { mode: ViewMode; form: SizeForm }) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const sizeText = formatViewItemSize(mode, form.size, unit);

  function getErrorText(result: SideResult): string | undefined {
    if ('sideCm' in result) return undefined;
    if (result.error === 'not_a_length') return t(`common.lengthUnreadable.${unit}`);
    return t('common.lengthOutOfRange', {
      min: formatLength(MIN_VIEW_ITEM_SIDE_CM, unit),
      max: formatLength(MAX_VIEW_ITEM_SIDE_CM, unit),
    });
  }

  const renderField = (side: SideName, label: string) => (
    <LengthField
      label={label}
      unit={unit}
      value={form.texts[side]}
      error={getErrorText(form.results[side])}
      onChangeText={(text) => {
        form.setText(side, text);
      }}
      style={styles.field}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {renderField('widthCm', t(mode === 'clock' ? 'view.diameter' : 'common.width'))}
        {mode !== 'clock' &&
          renderField('heightCm', t(mode === 'rug' ? 'view.length' : 'common.height'))}
      </View>
      <ChipRow>
        {getSizePresets(mode, unit).map((preset) => {
          const label = formatViewItemSize(mode, preset, unit);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={form.isValid && label === sizeText}
              onPress={() => {
                form.setSize(preset);
              }}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
