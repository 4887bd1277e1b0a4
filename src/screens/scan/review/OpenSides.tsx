import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatLength } from '@/domain/length';
import type { Wall } from '@/domain/roomPlan/roomPlan';
import { getWallLengthCm } from '@/domain/roomPlan/walls';
import { useLengthUnit } from '@/hooks/useLengthUnit';

interface OpenSidesProps {
  virtualWalls: readonly Wall[];
  removedIds: readonly string[];
  onChange: (removedIds: string[]) => void;
}

/** The choice to keep or remove each virtual wall. */
export function OpenSides({ virtualWalls, removedIds, onChange }: OpenSidesProps) {
  const { t } = useTranslation();
  const unit = useLengthUnit();
  const options = [
    { value: 'keep', label: t('scan.review.keep') },
    { value: 'remove', label: t('scan.review.remove') },
  ];

  return (
    <Section title={t('scan.review.gapsTitle')}>
      <Text color="textSecondary">{t('scan.review.gapsMessage')}</Text>
      <ListGroup>
        {virtualWalls.map((wall, index) => {
          const label = t('scan.review.gap', { number: index + 1 });
          const otherIds = removedIds.filter((id) => id !== wall.id);
          return (
            <ListRow
              key={wall.id}
              label={label}
              description={formatLength(getWallLengthCm(wall), unit)}
              trailing={
                <View style={styles.choice}>
                  <SegmentedControl
                    label={label}
                    options={options}
                    value={removedIds.includes(wall.id) ? 'remove' : 'keep'}
                    onChange={(choice) => {
                      onChange(choice === 'remove' ? [...otherIds, wall.id] : otherIds);
                    }}
                  />
                </View>
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { width: '58%' },
});
