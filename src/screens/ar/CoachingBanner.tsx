import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { CameraHint } from '@/components/CameraHint';
import type { Coaching } from '@/domain/ar/coaching';

const ICONS: Record<Coaching['step'], LucideIcon> = {
  tracking_lost: TriangleAlert,
  no_surface: TriangleAlert,
  wrong_surface: TriangleAlert,
  find_surface: ScanLine,
  tap_to_place: Pointer,
  adjust: Hand,
  loading: Hourglass,
  empty: Plus,
};

export function CoachingBanner({ coaching }: { coaching: Coaching }) {
  const { t } = useTranslation();
  const icon = ICONS[coaching.step];
  const message =
    'mount' in coaching
      ? t(`ar.coaching.${coaching.step}.${coaching.mount}`)
      : t(`ar.coaching.${coaching.step}`);

  return <CameraHint message={message} icon={icon} isWarning={icon === TriangleAlert} />;
}
