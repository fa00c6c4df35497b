import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { services } from '../../state/services.js';
import { useLoaded } from '../../state/useLoaded.js';
import { strings } from '../../strings/index.js';
import Button from '../common/Button.js';
import Pending from '../common/Pending.js';
import Sheet from '../common/Sheet.js';
import NameCard from '../texts/NameCard.js';

/** The glossary's entry for a name in the text, or each entry that the form could belong to. */
export default function NamesSheet({ ids, onClose }) {
  const navigation = useNavigation();
  const load = useCallback(() => services.texts.namesByIds(ids), [ids]);
  const { data: names, ...pending } = useLoaded(load);

  function openGlossary() {
    onClose();
    navigation.navigate('Names');
  }

  const actions = <Button label={strings.texts.openGlossary} onPress={openGlossary} />;
  return (
    <Sheet title={strings.texts.glossary} onClose={onClose} actions={actions}>
      {names?.map((name) => <NameCard key={name.id} name={name} />) ?? <Pending {...pending} />}
    </Sheet>
  );
}
