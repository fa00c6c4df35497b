import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme.js';

/** Decoration only: the control around it carries the label. */
export default function Icon({ name, size = 22, color = colors.navy }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
