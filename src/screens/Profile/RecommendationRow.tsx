import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentText } from '../../components/ContentText';
import { PosterRow } from '../../components/poster/PosterRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Pole } from '../../domain/axes';
import type { Recommendation } from '../../domain/stats';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectTitle, syncCatalog, useAppDispatch, useAppSelector } from '../../store';

const POLES_BY_REASON: Record<Recommendation['reason'], Pole> = {
  towardPragmatism: 'pragmatism',
  towardIdealism: 'idealism',
  towardIndividual: 'individual',
  towardCollective: 'collective',
  towardTruth: 'truth',
  towardMercy: 'mercy',
};

export function RecommendationRow({ recommendation }: { recommendation: Recommendation }) {
  const { titleId, reason } = recommendation;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const localizeField = useLocalizeField();
  const title = useAppSelector((state) => selectTitle(state, titleId));

  // The server can recommend a title that was published after the last catalog sync.
  const isTitleMissing = title === undefined;
  useEffect(() => {
    if (isTitleMissing) void dispatch(syncCatalog());
  }, [isTitleMissing, dispatch]);

  if (!title) {
    return null;
  }
  return (
    <Touchable role="button" onPress={() => navigation.navigate('Title', { titleId })}>
      <PosterRow title={title}>
        <ContentText value={localizeField(title, 'name')} variant="bodyStrong" />
        <Text variant="label" color={POLES_BY_REASON[reason]}>
          {t(`profile.challenges.reasons.${reason}`)}
        </Text>
      </PosterRow>
    </Touchable>
  );
}
