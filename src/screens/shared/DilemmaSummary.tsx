import type { ReactNode } from 'react';

import { ContentText } from '../../components/ContentText';
import { PosterRow } from '../../components/poster/PosterRow';
import { Text } from '../../components/Text';
import type { Dilemma, Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { useDilemmaHeading } from './useDilemmaHeading';

export interface DilemmaSummaryProps {
  dilemma: Dilemma;
  title: Title;
  /** Follows the title's name. */
  detail?: string;
  accessory?: ReactNode;
}

/** Identifies a dilemma outside its title, without any scene text. */
export function DilemmaSummary({ dilemma, title, detail, accessory }: DilemmaSummaryProps) {
  const heading = useDilemmaHeading(dilemma);
  const titleName = useLocalizeField()(title, 'name').text;
  return (
    <PosterRow title={title} posterWidth={30} accessory={accessory}>
      <ContentText value={heading} variant="bodyStrong" />
      <Text variant="caption" color="textSecondary">
        {detail === undefined ? titleName : `${titleName} · ${detail}`}
      </Text>
    </PosterRow>
  );
}
