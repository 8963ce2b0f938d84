import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsCompactLayout } from '../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title?: string;
  onBack: () => void;
  action?: IconButtonProps;
}

export function Header({ title, onBack, action }: HeaderProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" size={28} label={t('common.back')} onPress={onBack} />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={isCompact ? 2 : 1}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            isCentered
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
