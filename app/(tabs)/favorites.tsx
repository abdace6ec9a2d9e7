import { FavoriteList } from '@/components/favorites/FavoriteList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { selectFavoriteIds } from '@/store/favoritesSlice';
import { useAppSelector } from '@/store/hooks';
import { findTool } from '@/tools/registry';

export default function FavoritesRoute() {
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const favoriteTools = favoriteIds.flatMap((toolId) => findTool(toolId) ?? []);
  return (
    <ScreenLayout title="Favorites">
      <FavoriteList tools={favoriteTools} />
    </ScreenLayout>
  );
}
