import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, getPlayerColor, ON_PLAYER_COLOR } from '../../../theme';
import { FadeInView } from '../FadeInView';

/** A 180 × 260 cinema ticket with a notch on each side of its perforation. */
const OUTLINE_PATH =
  'M16 0h148a16 16 0 0 1 16 16v176a12 12 0 0 0 0 24v28a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16v-28a12 12 0 0 0 0-24V16A16 16 0 0 1 16 0z';

const MIN_SIZE = 120;
const MAX_SIZE = 320;
/** The height of the rest of the hand-over step at the default text size. */
const RESERVED_HEIGHT = 390;

/** Decorative: the heading below it names the player. */
export function PlayerTicket({ playerIndex }: { playerIndex: number }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, height - RESERVED_HEIGHT * fontScale));
  const color = getPlayerColor(playerIndex);
  const textProps = { textAnchor: 'middle', fill: ON_PLAYER_COLOR } as const;
  const labelProps = {
    ...textProps,
    fontFamily: fonts.sansSemiBold,
    fontSize: 14,
    letterSpacing: 2,
  };

  return (
    <FadeInView aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -20 300 300">
        <Path d={OUTLINE_PATH} fill={color} opacity={0.35} transform="rotate(8 90 130)" />
        <G transform="rotate(-5 90 130)">
          <Path d={OUTLINE_PATH} fill={color} />
          <G fill="none" stroke={ON_PLAYER_COLOR} strokeOpacity={0.4} strokeWidth={1.5}>
            <Rect transform="translate(14 14)" width={152} height={172} rx={8} />
            <Path d="M20 204h140" strokeDasharray="5 5" />
          </G>
          <SvgText {...labelProps} transform="translate(90 46)">
            {t('groupGame.handover.seat').toUpperCase()}
          </SvgText>
          <SvgText
            {...textProps}
            transform="translate(90 156)"
            fontFamily={fonts.serifSemiBold}
            fontSize={124}
          >
            {playerIndex + 1}
          </SvgText>
          <SvgText {...labelProps} transform="translate(90 237)">
            {t('groupGame.title').toUpperCase()}
          </SvgText>
        </G>
      </Svg>
    </FadeInView>
  );
}
