export default function SchemeScreen() {
  return null;
}
