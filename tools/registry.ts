import type { Tool } from '@/lib/catalog/tool';

import { CONVERTER_TOOLS } from './converters/metadata';
import { DATETIME_TOOLS } from './datetime/metadata';
import { FINANCE_TOOLS } from './finance/metadata';
import { GEOMETRY_TOOLS } from './geometry/metadata';
import { HEALTH_TOOLS } from './health/metadata';
import { MATH_TOOLS } from './math/metadata';
import { SPECIALIZED_TOOLS } from './specialized/metadata';

export const TOOLS: readonly Tool[] = [
  ...MATH_TOOLS,
  ...GEOMETRY_TOOLS,
  ...CONVERTER_TOOLS,
  ...FINANCE_TOOLS,
  ...HEALTH_TOOLS,
  ...DATETIME_TOOLS,
  ...SPECIALIZED_TOOLS,
];

export function findTool(toolId: string): Tool | undefined {
  return TOOLS.find(({ id }) => id === toolId);
}
