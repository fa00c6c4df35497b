import { View } from 'react-native';
import { useSpelling } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors, shared } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Tile from '../common/Tile.js';
import ParadigmTable from './ParadigmTable.js';

/** A word's table in one gender. With `scheme`, it leads to the scheme that the table follows. */
export default function TableCard({ table, scheme, onOpenScheme }) {
  const spell = useSpelling();
  const genders = table.genders.map((gender) => strings.grammar.terms[gender][0]).join(', ');
  return (
    <Card>
      {genders !== '' && (
        <AppText role="heading" size="title" face="bold" color={colors.navy}>
          {genders}
        </AppText>
      )}
      <ParadigmTable table={table} />
      {scheme && (
        <View style={shared.wrap}>
          <Tile
            label={strings.basics.follows(scheme.id, spell(scheme.key))}
            onPress={() => onOpenScheme(scheme.id)}
          />
        </View>
      )}
    </Card>
  );
}
