import { View } from 'react-native';
import { strings } from '../../strings/index.js';
import { localised, sectionName } from '../../strings/places.js';
import { colors } from '../../theme.js';
import AppText from '../common/AppText.js';
import Notice from '../common/Notice.js';
import Illustration from './Illustration.js';

function sourceNotice({ textId, language, passages }) {
  const words = strings.texts;
  if (language === 'en') return <Notice>{words.duttInstead}</Notice>;
  if (textId === 'ramayana') return <Notice ground={colors.tile}>{words.machineRussian}</Notice>;
  if (!passages[0].sanskrit) return <Notice>{words.versesMissing}</Notice>;
  return <Notice ground={colors.tile}>{words.gitaCredit}</Notice>;
}

/** The top of a chapter or sarga: its title, whose translation it is, and its pictures. */
export default function SectionHead({ section }) {
  const { textId, bookTitle, title, illustrations } = section;
  const whole = localised(bookTitle) ?? strings.texts.titles[textId];
  return (
    <>
      <View>
        <AppText size="small">{whole}</AppText>
        <AppText role="heading" size="title" face="bold">
          {localised(title) ?? sectionName(section)}
        </AppText>
      </View>
      {sourceNotice(section)}
      {illustrations.map((illustration) => (
        <Illustration key={illustration.id} illustration={illustration} />
      ))}
    </>
  );
}
