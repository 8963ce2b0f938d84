import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countCharacterMatches } from '../../domain/answerSummaries';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectCountedAnswers, useAppSelector } from '../../store';

export function Comparisons() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { matchCount, sceneCount } = countCharacterMatches(useAppSelector(selectCountedAnswers));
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
}
