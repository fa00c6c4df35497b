import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import beads from '../../assets/beads.json';

export default function WaitAnimation() {
  return <LottieView source={beads} autoPlay={!useReducedMotion()} loop style={styles.animation} />;
}

const styles = StyleSheet.create({ animation: { width: 120, height: 120 } });
