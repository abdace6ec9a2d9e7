import type { Tool } from '@/lib/catalog/tool';

export const SPECIALIZED_TOOLS: readonly Tool[] = [
  {
    id: 'ohms-law',
    categoryId: 'specialized',
    name: "Ohm's law",
    description: 'Voltage, current, resistance, power',
    keywords: ['volt', 'amp', 'ampere', 'watt', 'electrical', 'electricity', 'circuit'],
    icon: 'flash-outline',
    accent: 'amber',
    screenLoader: () => import('./OhmsLawScreen'),
  },
];
