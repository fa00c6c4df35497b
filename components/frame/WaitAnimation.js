import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';
import beads from '../../assets/beads.json';
import { useReducedMotion } from '../../state/motion.js';

export default function WaitAnimation() {
  return <LottieView source={beads} autoPlay={!useReducedMotion()} loop style={styles.animation} />;
}

const styles = StyleSheet.create({ animation: { width: 120, height: 120 } });
