import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { PosterRow } from '../../components/poster/PosterRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ContentRow } from '../../domain/curator/catalogRows';
import type { CuratorTitle } from '../../domain/curator/content';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { spacing } from '../../theme';
import { RowDetails } from '../shared/curator/RowDetails';

export const CuratorTitleRow = memo(function CuratorTitleRow(row: ContentRow<CuratorTitle>) {
  const title = row.content;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = useLocalizeField()(title, 'name').text;
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('TitleEditor', { titleId: title.id })}
      style={styles.row}
    >
      <PosterRow
        title={title}
        accessory={<Icon name="pencil-outline" size={20} color="textSecondary" />}
      >
        <Text variant="subheading">{name || t('curator.untitled')}</Text>
        <RowDetails {...row} facts={[title.year, t(`common.titleTypes.${title.type}`)]} />
      </PosterRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg, paddingRight: spacing.md, paddingBottom: spacing.md },
});
