import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../../state/toast.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Rise from '../common/Rise.js';

const ABOVE_TAB_BAR = 72;

export default function Toast() {
  const message = useToast((toast) => toast.message);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Rise role="alert" style={[styles.toast, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <AppText color={colors.white} style={shared.centredText}>
        {message}
      </AppText>
    </Rise>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    pointerEvents: 'none',
    padding: space.inset,
    borderRadius: radius.block,
    backgroundColor: colors.ink,
  },
});
