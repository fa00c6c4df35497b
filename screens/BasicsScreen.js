export default function BasicsScreen() {
  return null;
}
