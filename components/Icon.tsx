import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { IconName } from '@/lib/catalog/tool';

type IconProps = { name: IconName; size?: number; color?: string };

/** A decorative icon, in the accent color by default. The control around it carries the label. */
export function Icon({ name, size = 20, color }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.primary} />;
}
