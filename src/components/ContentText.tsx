import type { LocalizedText } from '../domain/localizedText';
import { createThemedStyles, spacing } from '../theme';
import { Text, type TextProps } from './Text';

interface ContentTextProps extends Omit<TextProps, 'children'> {
  value: LocalizedText;
  /** Wraps the text in a sentence of the interface. */
  formatText?: (text: string) => string;
}

/** Catalog text. When it is shown in the other language, a language marker follows it. */
export function ContentText({ value, formatText, ...props }: ContentTextProps) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {formatText ? formatText(value.text) : value.text}
      {value.fallbackLocale && (
        <>
          {' '}
          <Text variant="captionStrong" color="textSecondary" style={styles.marker}>
            {`\u00A0${value.fallbackLocale.toUpperCase()}\u00A0`}
          </Text>
        </>
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { borderRadius: spacing.xs, backgroundColor: colors.surfaceRaised },
}));
