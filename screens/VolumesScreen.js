export default function VolumesScreen() {
  return null;
}
