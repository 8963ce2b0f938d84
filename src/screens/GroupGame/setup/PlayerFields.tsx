import { Controller, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import {
  MAX_PLAYER_COUNT,
  MAX_PLAYER_NAME_LENGTH,
  MIN_PLAYER_COUNT,
} from '../../../domain/groupGame';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { PlayerAvatar } from '../players/PlayerAvatar';

export interface PlayerFormValues {
  players: { name: string }[];
}

type PlayerFieldsProps = Pick<UseFormReturn<PlayerFormValues>, 'control' | 'setFocus'>;

export function PlayerFields({ control, setFocus }: PlayerFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'players' });

  return (
    <View style={styles.rows}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const isLast = number === fields.length;
        return (
          <View key={id} style={styles.row}>
            <PlayerAvatar playerIndex={index} size="regular" />
            <View style={styles.fill}>
              <Controller
                control={control}
                name={`players.${index}.name`}
                render={({ field: { ref, value, onChange } }) => (
                  <TextField
                    ref={ref}
                    label={t('groupGame.setup.nameLabel', { number })}
                    isLabelHidden
                    placeholder={t('groupGame.defaultName', { number })}
                    value={value}
                    onChangeText={onChange}
                    maxLength={MAX_PLAYER_NAME_LENGTH}
                    autoCapitalize="words"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint={isLast ? 'done' : 'next'}
                    submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                    onSubmitEditing={
                      isLast ? undefined : () => setFocus(`players.${index + 1}.name`)
                    }
                  />
                )}
              />
            </View>
            {fields.length > MIN_PLAYER_COUNT && (
              <IconButton
                icon="minus-circle-outline"
                color="textSecondary"
                label={t('groupGame.setup.removePlayer', { number })}
                onPress={() => remove(index)}
              />
            )}
          </View>
        );
      })}
      {fields.length < MAX_PLAYER_COUNT && (
        <Touchable
          role="button"
          onPress={() => append({ name: '' }, { shouldFocus: false })}
          style={styles.row}
        >
          <View style={styles.emptyAvatar}>
            <Icon name="plus" size={20} color="accent" />
          </View>
          <Text variant="bodyStrong" color="accent" style={styles.fill}>
            {t('groupGame.setup.addPlayer')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  emptyAvatar: {
    padding: 7,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.full,
  },
}));
