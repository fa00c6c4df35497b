import { useCallback, useLayoutEffect } from 'react';
import AppText from '../components/common/AppText.js';
import Card from '../components/common/Card.js';
import MarkdownText from '../components/common/MarkdownText.js';
import Message from '../components/common/Message.js';
import Page from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import Examples from '../components/schemes/Examples.js';
import TableCard from '../components/schemes/TableCard.js';
import WholeWords from '../components/schemes/WholeWords.js';
import Gloss from '../components/words/Gloss.js';
import { services } from '../state/services.js';
import { useSpelling } from '../state/settings.js';
import { useLoaded } from '../state/useLoaded.js';
import { language, strings } from '../strings/index.js';
import { colors, shared } from '../theme.js';

/** A scheme with its model word, or a headword with the scheme of its first gender. */
async function loadDeclension(schemeId, headwordId) {
  const all = await services.schemes.list();
  const schemes = new Map(all.map((scheme) => [scheme.id, scheme]));
  if (!headwordId) {
    const scheme = schemes.get(schemeId);
    return { schemes, scheme, tables: scheme?.tables };
  }
  const headword = (await services.headwords.byIds([headwordId])).get(headwordId);
  const tables = headword ? await services.schemes.decline(headword) : [];
  return { schemes, scheme: schemes.get(tables[0]?.schemeId), tables, headword };
}

export default function SchemeScreen({ navigation, route }) {
  const { schemeId, headwordId } = route.params;
  const load = useCallback(() => loadDeclension(schemeId, headwordId), [schemeId, headwordId]);
  const { data, error, retry } = useLoaded(load);
  const spell = useSpelling();

  useLayoutEffect(() => {
    if (schemeId) navigation.setOptions({ title: strings.basics.scheme(schemeId) });
  }, [navigation, schemeId]);

  if (!data) return <Pending error={error} retry={retry} />;
  const { schemes, scheme, tables, headword } = data;
  if (!scheme) {
    return <Message title={strings.basics.notDeclined} hint={strings.basics.notDeclinedHint} />;
  }

  return (
    <Page testID="scheme">
      <Card>
        <WholeWords size="word" face="bold" color={colors.word} style={shared.centredText}>
          {spell((headword ?? scheme).key)}
        </WholeWords>
        {headword ? (
          <Gloss headword={headword} numberOfLines={2} style={shared.centredText} />
        ) : (
          <AppText style={shared.centredText}>{scheme.meaning[language]}</AppText>
        )}
        {!headword && (
          <WholeWords face="bold" color={colors.grammar} style={shared.centredText}>
            {scheme.title[language]}
          </WholeWords>
        )}
      </Card>
      {tables.map((table, index) => (
        <TableCard
          key={index}
          table={table}
          scheme={table.schemeId === schemeId ? null : schemes.get(table.schemeId)}
          onOpenScheme={(id) => navigation.push('Scheme', { schemeId: id })}
        />
      ))}
      <Card>
        <WholeWords role="heading" size="title" face="bold" color={colors.navy}>
          {headword ? scheme.title[language] : strings.basics.notes}
        </WholeWords>
        <MarkdownText>{scheme.notes[language]}</MarkdownText>
      </Card>
      {!headword && (
        <Examples
          examples={scheme.examples}
          onDecline={(id) => navigation.push('Scheme', { headwordId: id })}
        />
      )}
    </Page>
  );
}
