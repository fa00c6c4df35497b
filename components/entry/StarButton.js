import { useCallback } from 'react';
import { addFavourite, removeFavourite, useFavouritesRevision } from '../../state/favourites.js';
import { services } from '../../state/services.js';
import { useLoaded } from '../../state/useLoaded.js';
import { strings } from '../../strings/index.js';
import { colors } from '../../theme.js';
import HeaderPill from '../frame/HeaderPill.js';

export default function StarButton({ headword }) {
  const read = useCallback(() => services.favourites.has(headword.id), [headword.id]);
  const { data: isStarred } = useLoaded(read, useFavouritesRevision());
  return (
    <HeaderPill
      icon={isStarred ? 'star' : 'star-outline'}
      iconColor={isStarred ? colors.middling : colors.white}
      label={isStarred ? strings.entry.unstar : strings.entry.star}
      onPress={() => (isStarred ? removeFavourite(headword.id) : addFavourite(headword))}
    />
  );
}
