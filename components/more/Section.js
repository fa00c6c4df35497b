import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

/** A card under a heading. */
export default function Section({ title, children }) {
  return (
    <Card style={styles.section}>
      <AppText role="heading" size="title" face="bold" color={colors.word}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: space.gap } });
