export default function NamesScreen() {
  return null;
}
