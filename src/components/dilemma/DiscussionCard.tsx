import { useTranslation } from 'react-i18next';

import type { Bilingual } from '../../domain/localizedText';
import { useLocalizeField } from '../../i18n';
import { Card } from '../Card';
import { ContentText } from '../ContentText';
import { Overline } from '../Overline';

export function DiscussionCard({ dilemma }: { dilemma: Bilingual<'discussionQuestion'> }) {
  const { t } = useTranslation();
  const question = useLocalizeField()(dilemma, 'discussionQuestion');
  if (question.text === '') {
    return null;
  }
  return (
    <Card>
      <Overline icon="forum-outline" label={t('result.discussion')} />
      <ContentText value={question} variant="prose" />
    </Card>
  );
}
