import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scene } from '../../components/dilemma/Scene';
import { ProgressSegments } from '../../components/ProgressSegments';
import { Screen } from '../../components/Screen';
import type { Dilemma, Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { selectTitleDilemmas, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useDilemmaHeading } from '../shared/useDilemmaHeading';
import { useShareLinkAction } from '../shared/useShareLinkAction';

interface DilemmaLayoutProps extends PropsWithChildren {
  dilemma: Dilemma;
  title: Title;
  footer: ReactNode;
  isCovered?: boolean;
}

export function DilemmaLayout({ dilemma, title, footer, isCovered, children }: DilemmaLayoutProps) {
  const titleName = useLocalizeField()(title, 'name').text;
  const heading = useDilemmaHeading(dilemma);
  const dilemmas = useAppSelector((state) => selectTitleDilemmas(state, title.id));
  const shareAction = useShareLinkAction(title, { kind: 'dilemma', id: dilemma.id });
  return (
    <Screen
      header={<ScreenHeader title={titleName} action={shareAction} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <ProgressSegments
        completedCount={dilemmas.indexOf(dilemma) + 1}
        totalCount={dilemmas.length}
      />
      <Scene dilemma={dilemma} heading={heading} isCovered={isCovered} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
