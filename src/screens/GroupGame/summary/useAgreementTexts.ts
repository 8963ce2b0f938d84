import { useTranslation } from 'react-i18next';

import type { GroupGame } from '../../../domain/groupGame';
import { calculateAgreementPercentage, classifyAgreement } from '../../../domain/groupGameResults';

export function useAgreementTexts(game: GroupGame) {
  const { t } = useTranslation();
  const percentage = calculateAgreementPercentage(game);
  return {
    headline: t(`groupGame.summary.headlines.${classifyAgreement(percentage)}`),
    caption: t('groupGame.summary.agreement', { percentage }),
  };
}
