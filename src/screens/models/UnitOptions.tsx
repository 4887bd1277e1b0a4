import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/Badge';
import { ListGroup, ListRow } from '@/components/ListRow';
import { scaleSize, type SizeCm } from '@/domain/length';
import { formatReadableSize } from '@/domain/model/readableSize';
import {
  MODEL_UNITS,
  suggestModelUnit,
  UNIT_FACTORS,
  type ModelUnit,
} from '@/domain/modelFile/modelUnit';
import { useLengthUnit } from '@/hooks/useLengthUnit';

interface UnitOptionsProps {
  /** The size of the file when read in meters. */
  sizeCm: SizeCm;
  /** Omitted during an import, where nothing is preselected. */
  currentUnit?: ModelUnit;
  onChoose: (unit: ModelUnit) => void;
}

/** Lists each unit with the size that it gives the model. */
export function UnitOptions({ sizeCm, currentUnit, onChoose }: UnitOptionsProps) {
  const { t } = useTranslation();
  const lengthUnit = useLengthUnit();
  const suggestedUnit = suggestModelUnit(sizeCm);

  function getBadge(unit: ModelUnit): BadgeProps | undefined {
    if (unit === currentUnit) return { label: t('models.unit.current') };
    if (unit === suggestedUnit) return { label: t('models.unit.suggested'), tone: 'success' };
    return undefined;
  }

  return (
    <ListGroup>
      {MODEL_UNITS.map((unit) => {
        const badge = getBadge(unit);
        return (
          <ListRow
            key={unit}
            label={
              unit === 'm' && !currentUnit
                ? t('models.unit.keepMeters')
                : t(`models.unit.names.${unit}`)
            }
            description={formatReadableSize(scaleSize(sizeCm, UNIT_FACTORS[unit]), lengthUnit)}
            trailing={<View>{badge && <Badge {...badge} />}</View>}
            trailingLabel={badge?.label}
            onPress={() => {
              onChoose(unit);
            }}
          />
        );
      })}
    </ListGroup>
  );
}
