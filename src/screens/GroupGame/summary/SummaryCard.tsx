import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Overline } from '../../../components/Overline';
import { spacing } from '../../../theme';

interface SummaryCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  isTie?: boolean;
}

export function SummaryCard({ icon, title, isTie, children }: SummaryCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <Overline icon={icon} label={title} />
        </View>
        {isTie && <Badge label={t('groupGame.summary.tie')} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
