import { ToolForm } from '@/components/form/ToolForm';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { ageMode } from './astronomy/ageMode';
import { distanceMode } from './astronomy/distanceMode';
import { escapeMode } from './astronomy/escapeMode';
import { moonMode } from './astronomy/moonMode';
import { orbitMode } from './astronomy/orbitMode';
import { sunMode } from './astronomy/sunMode';
import { weightMode } from './astronomy/weightMode';

const modes = [weightMode, ageMode, sunMode, moonMode, distanceMode, orbitMode, escapeMode];

export default function AstronomyScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
