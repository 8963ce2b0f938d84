import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useAppDispatch } from '../../../store';
import { discardGame } from '../../../store/groupGame';
import { spacing } from '../../../theme';

/** Confirms the header's back button, Android back and the iOS swipe, which all remove the route. */
export function QuitGuard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // An unfocused game is removed without a confirmation, because it stays stored.
  usePreventRemove(useIsFocused(), ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }

  const closeSheet = () => setBlockedAction(null);

  const leaveScreen = () => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };

  const endGame = () => {
    leaveScreen();
    dispatch(discardGame());
  };

  return (
    <Sheet title={t('groupGame.quit.title')} onClose={closeSheet}>
      <Text color="textSecondary">{t('groupGame.quit.message')}</Text>
      <View style={styles.actions}>
        <Button label={t('groupGame.quit.cancel')} onPress={closeSheet} />
        <Button label={t('groupGame.quit.pause')} variant="secondary" onPress={leaveScreen} />
        <Button label={t('groupGame.quit.discard')} variant="plainDestructive" onPress={endGame} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
