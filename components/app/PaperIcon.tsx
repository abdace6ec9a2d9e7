import { Icon } from '@/components/Icon';
import type { IconName } from '@/lib/catalog/tool';

/** The Material icon names that the calendar of react-native-paper-dates uses. */
const ICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

type PaperIconProps = { name: string; size: number; color?: string };

/** Draws Paper's named icons with Ionicons. A patch removes Paper's own icon font. */
export function PaperIcon({ name, size, color }: PaperIconProps) {
  return <Icon name={ICONS_BY_MATERIAL_NAME[name]} size={size} color={color} />;
}
