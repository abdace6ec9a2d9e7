import { HeaderButton } from '@/components/HeaderButton';
import { selectIsFavorite, toggleFavorite } from '@/store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function FavoriteButton({ toolId }: { toolId: string }) {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, toolId));
  return (
    <HeaderButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      onPress={() => dispatch(toggleFavorite(toolId))}
    />
  );
}
