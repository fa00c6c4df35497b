export default function MoreScreen() {
  return null;
}
