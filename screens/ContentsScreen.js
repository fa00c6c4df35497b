export default function ContentsScreen() {
  return null;
}
