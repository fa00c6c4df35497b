import { StyleSheet, View } from 'react-native';
import { CASES, NUMBERS } from '../../sanskrit/features.js';
import { useScript, useSpelling } from '../../state/settings.js';
import { strings } from '../../strings/index.js';
import { colors, radius, shared, space } from '../../theme.js';
import AppText from '../common/AppText.js';
import FormCell from './FormCell.js';
import { fixedPartOf, tableLayout } from './tableLayout.js';
import { useCardEms } from './useCardEms.js';

const { terms } = strings.grammar;
const LABEL_EMS = Math.max(...CASES.map((name) => terms[name][1].length)) * 0.58 + 0.4;

const Label = (props) => <AppText size="small" face="bold" color={colors.grammar} {...props} />;

/** Eight cases by three numbers, for a card on a page. It gives up the grid before it breaks a word. */
export default function ParadigmTable({ table }) {
  const spell = useSpelling();
  const { em, availableEms } = useCardEms()('body');
  const { kind, columns, start } = tableLayout(table, {
    script: useScript(),
    availableEms,
    labelEms: LABEL_EMS,
  });
  const isStacked = kind === 'stacked';
  const labelStyle = kind === 'beside' ? { width: LABEL_EMS * em } : styles.wholeLine;
  const cellStyle = (column) => {
    if (isStacked) return styles.stackedCell;
    // Under a label that fills its line, a cell needs a width of its own to start the next line.
    return kind === 'above' ? { width: `${columns[column]}%` } : { flex: columns[column] };
  };
  const fixedLength = fixedPartOf(table).length;

  return (
    <View role="table" testID="paradigm">
      {start !== '' && <AppText face="bold" color={colors.word}>{`${spell(start)}-`}</AppText>}
      {!isStacked && (
        <View role="row" style={styles.row}>
          {kind === 'beside' && <View role="columnheader" style={labelStyle} />}
          {NUMBERS.map((number, column) => (
            <View key={number} role="columnheader" style={cellStyle(column)}>
              <Label aria-label={terms[number][0]}>{terms[number][1]}</Label>
            </View>
          ))}
        </View>
      )}
      {CASES.map((name, row) => (
        <View key={name} role="row" style={[styles.row, row % 2 === 0 && styles.striped]}>
          <View role="rowheader" style={labelStyle}>
            <Label aria-label={terms[name][0]}>{terms[name][kind === 'beside' ? 1 : 0]}</Label>
          </View>
          {NUMBERS.map((number, column) => (
            <View key={number} role="cell" style={cellStyle(column)}>
              {isStacked && (
                <AppText size="tiny" color={colors.quiet}>
                  {terms[number][1]}
                </AppText>
              )}
              <View style={shared.shrink}>
                <FormCell
                  forms={table.forms[row][column]}
                  fixedLength={fixedLength}
                  from={start.length}
                />
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    marginHorizontal: -space.small,
    padding: space.small,
    borderRadius: radius.chip,
  },
  striped: { backgroundColor: colors.white },
  wholeLine: { width: '100%' },
  stackedCell: { ...shared.wrap, width: '100%', alignItems: 'baseline', rowGap: 0 },
});
