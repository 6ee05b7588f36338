import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { toneColors, type Tone } from '../theme/colors';
import { Icon } from './Icon';

const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface ToneIconProps {
  tone: Tone;
  icon?: LucideIcon;
  size?: number;
}

export function ToneIcon({ tone, icon, size }: ToneIconProps) {
  return (
    <Icon
      icon={icon ?? toneIcons[tone]}
      color={toneColors[tone].foreground}
      size={size}
    />
  );
}
