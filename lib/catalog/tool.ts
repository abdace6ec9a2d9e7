import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentType } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export type AccentName =
  | 'indigo'
  | 'blue'
  | 'cyan'
  | 'teal'
  | 'green'
  | 'amber'
  | 'orange'
  | 'rose'
  | 'fuchsia'
  | 'violet';

export type CategoryId =
  'math' | 'geometry' | 'converters' | 'finance' | 'health' | 'datetime' | 'specialized';

export type Category = { id: CategoryId; name: string; order: number };

export type ToolScreenProps = { tool: Tool };

export type Tool = {
  /** The route parameter, and the key of the tool's favorite and saved inputs. */
  id: string;
  categoryId: CategoryId;
  name: string;
  /** Must fit two lines of a catalog card: about 40 characters. */
  description: string;
  keywords: readonly string[];
  icon: IconName;
  accent: AccentName;
  screenLoader: () => Promise<{ default: ComponentType<ToolScreenProps> }>;
};
