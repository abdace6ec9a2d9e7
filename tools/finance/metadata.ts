import type { Tool } from '@/lib/catalog/tool';

export const FINANCE_TOOLS: readonly Tool[] = [
  {
    id: 'tip',
    categoryId: 'finance',
    name: 'Tip & split',
    description: 'Add a tip and share the bill fairly',
    keywords: ['gratuity', 'bill', 'restaurant', 'service charge', 'check', 'per person'],
    icon: 'restaurant-outline',
    accent: 'orange',
    screenLoader: () => import('./TipScreen'),
  },
];
