import { Image, StyleSheet, View } from 'react-native';
import { usePicture } from '../../state/downloads.js';
import { strings } from '../../strings/index.js';
import { localised } from '../../strings/places.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';

/** A picture with its caption and credit, or a placeholder until its book's pack is downloaded. */
export default function Illustration({ illustration }) {
  const { id, packId, aspectRatio, caption, credit } = illustration;
  const uri = usePicture(packId, id);
  return (
    <Card testID="illustration">
      {uri !== null ? (
        <Image
          accessible
          aria-label={localised(caption)}
          source={uri && { uri }}
          style={[styles.picture, { aspectRatio }]}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-outline" size={32} />
          <AppText face="bold" style={shared.centredText}>
            {strings.texts.notDownloaded}
          </AppText>
        </View>
      )}
      <AppText size="small">{localised(caption)}</AppText>
      <AppText size="tiny" color={colors.quiet}>
        {localised(credit)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: radius.chip },
  placeholder: {
    alignItems: 'center',
    gap: space.small,
    padding: space.wide,
    borderRadius: radius.chip,
    backgroundColor: colors.tile,
  },
});
