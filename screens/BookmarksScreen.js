export default function BookmarksScreen() {
  return null;
}
