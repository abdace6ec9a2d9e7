import { TOOLS } from '@/tools/registry';

const TAB_ROUTES = ['/', '/tools', '/favorites', '/history', '/settings'];

export const ALL_ROUTES = [...TAB_ROUTES, ...TOOLS.map((tool) => `/tools/${tool.id}`)];
