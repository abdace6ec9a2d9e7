import type { Category } from '@/lib/catalog/tool';

export const CATEGORIES: readonly Category[] = [
  { id: 'math', name: 'Math', order: 0 },
  { id: 'geometry', name: 'Geometry', order: 1 },
  { id: 'converters', name: 'Converters', order: 2 },
  { id: 'finance', name: 'Finance', order: 3 },
  { id: 'health', name: 'Health', order: 4 },
  { id: 'datetime', name: 'Date & Time', order: 5 },
  { id: 'specialized', name: 'Specialized', order: 6 },
];
