import type { Tool } from '@/lib/catalog/tool';

export const HEALTH_TOOLS: readonly Tool[] = [
  {
    id: 'bmi',
    categoryId: 'health',
    name: 'BMI',
    description: 'Body mass index and healthy weight',
    keywords: ['body mass index', 'weight', 'height', 'obesity', 'overweight', 'ideal weight'],
    icon: 'body-outline',
    accent: 'cyan',
    screenLoader: () => import('./BmiScreen'),
  },
];
