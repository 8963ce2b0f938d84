import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, spacing } from '../theme';
import type { TabParamList } from './types';

const TABS = [
  { name: 'Home', icon: 'movie-open-outline', selectedIcon: 'movie-open' },
  { name: 'Profile', icon: 'account-circle-outline', selectedIcon: 'account-circle' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

interface TabBarProps {
  selectedName: string | undefined;
  onSelect: (name: keyof TabParamList) => void;
}

export function TabBar({ selectedName, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.xs) }]}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.5}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', paddingTop: spacing.sm },
}));
