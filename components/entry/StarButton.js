import { useCallback } from 'react';
import {
  addFavourite,
  removeFavourite,
  starredIds,
  useFavouritesRevision,
} from '../../state/favourites.js';
import { useLoaded } from '../../state/useLoaded.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import HeaderPill from '../frame/HeaderPill.js';

export default function StarButton({ headword }) {
  const read = useCallback(() => starredIds(headword.id), [headword.id]);
  const { data: ids } = useLoaded(read, useFavouritesRevision());
  const isStarred = ids?.length > 0;
  return (
    <HeaderPill
      icon={isStarred ? 'star' : 'star-outline'}
      iconColor={isStarred ? colors.middling : colors.white}
      label={isStarred ? strings.entry.unstar : strings.entry.star}
      onPress={() => (isStarred ? ids.forEach(removeFavourite) : addFavourite(headword))}
    />
  );
}
