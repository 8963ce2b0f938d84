import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, createThemedStyles, sizes, spacing, useTheme } from '../theme';
import { CollapsedTitle } from './CollapsedTitle';
import { Gradient, TOP_TO_BOTTOM } from './Gradient';

const TITLE_COLLAPSE_OFFSET = 40;

interface ScreenProps {
  /** Drawn edge to edge, behind the status bar and the content. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Appears in a bar at the top once a large title has scrolled out of view. */
  collapsedTitle?: string;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Handles the safe area, the keyboard and scrolling for every screen. */
export function Screen({
  backdrop,
  header,
  collapsedTitle,
  footer,
  isScrollable = true,
  scrollRef,
  scrollProps,
  contentStyle,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);

  function updateTitle({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsTitleCollapsed(nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET);
  }

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    // The keyboard covers the bottom inset, which the offset therefore cancels.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      {backdrop}
      <View style={[styles.fill, { paddingTop: top, paddingRight: right, paddingLeft: left }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            // A hardware keyboard can scroll content that has no control of its own.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onScroll={collapsedTitle === undefined ? undefined : updateTitle}
            scrollEventThrottle={16}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.xxl + (footer ? 0 : bottom) },
              contentStyle,
            ]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
            {isScrollable && (
              <Gradient
                colors={[applyOpacity(background, 0), background]}
                style={styles.footerFade}
                {...TOP_TO_BOTTOM}
              />
            )}
            {footer}
          </View>
        ) : null}
      </View>
      {collapsedTitle !== undefined && isTitleCollapsed && (
        <CollapsedTitle title={collapsedTitle} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
  footerFade: {
    position: 'absolute',
    top: -spacing.xl,
    right: 0,
    left: 0,
    height: spacing.xl + 1,
  },
}));
