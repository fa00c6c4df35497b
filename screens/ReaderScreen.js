export default function ReaderScreen() {
  return null;
}
