import { useEffect } from 'react';
import { refreshHistory, useHistory } from '../../state/history.js';
import { showToast } from '../../state/toast.js';
import { strings } from '../../strings/index.js';
import { colors, shared } from '../../theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import Message from '../common/Message.js';
import Page from '../common/Page.js';

export default function RecentSearches({ onChoose }) {
  const queries = useHistory((history) => history.queries);

  useEffect(() => {
    refreshHistory().catch(() => showToast(strings.common.loadFailed));
  }, []);

  if (!queries) return null;
  return (
    <Page>
      {queries.length === 0 ? (
        <Message icon="search" title={strings.search.start} hint={strings.search.startHint} />
      ) : (
        <AppText role="heading" size="small" face="bold">
          {strings.search.recent}
        </AppText>
      )}
      {queries.map((query) => (
        <Card key={query} testID="recent-search" onPress={() => onChoose(query)} style={shared.row}>
          <Icon name="time-outline" size={20} color={colors.quiet} />
          <AppText face="bold" color={colors.navy} numberOfLines={1} style={shared.fill}>
            {query}
          </AppText>
        </Card>
      ))}
    </Page>
  );
}
