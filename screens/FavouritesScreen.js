export default function FavouritesScreen() {
  return null;
}
