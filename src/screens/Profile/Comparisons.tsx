import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countCharacterMatches } from '../../domain/answerSummaries';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { CountedAnswer } from '../../store';

export const Comparisons = memo(function Comparisons({ answers }: { answers: CountedAnswer[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { matchCount, sceneCount } = countCharacterMatches(answers);
  return (
    <ListGroup>
      {sceneCount > 0 && (
        <ListRow
          icon="drama-masks"
          label={t('profile.characterMatches', { matchCount, count: sceneCount })}
        />
      )}
      <ListRow
        icon="poll"
        label={t('stats.browser.title')}
        description={t('stats.browser.description')}
        onPress={() => navigation.navigate('StatsBrowser')}
      />
    </ListGroup>
  );
});
