import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

const SCROLL_MARGIN = spacing.md;

interface FieldRegistry {
  registerField: (name: string, view: View | null, isInvalid: boolean) => void;
  setFocusedField: (name: string | null) => void;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

export type FormScroll = ReturnType<typeof useFormScroll>;

/** Scrolls a form to its first error, and keeps the focused field above the keyboard. */
export function useFormScroll() {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  /** The first child of the scroll view, which contains every field. */
  const contentRef = useRef<View>(null);
  const fieldsRef = useRef(new Map<string, { view: View; isInvalid: boolean }>());
  const focusedNameRef = useRef<string | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function measureField(view: View) {
    return new Promise<{ top: number; bottom: number }>((resolve) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) =>
        resolve({ top: top - SCROLL_MARGIN, bottom: top + height + SCROLL_MARGIN }),
      );
    });
  }

  function scrollToOffset(offset: number) {
    scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: !isMotionReduced });
  }

  const revealFirstError = useEffectEvent(async () => {
    const invalidFields = [...fieldsRef.current.values()].filter(({ isInvalid }) => isInvalid);
    const bounds = await Promise.all(invalidFields.map(({ view }) => measureField(view)));
    if (bounds.length > 0) scrollToOffset(Math.min(...bounds.map(({ top }) => top)));
  });
  // Error messages move the fields, so they are measured after the render that shows them.
  const [scrollRequestCount, setScrollRequestCount] = useState(0);
  useEffect(() => void revealFirstError(), [scrollRequestCount]);
  const scrollToFirstError = () => setScrollRequestCount((count) => count + 1);

  async function revealFocusedField() {
    const view = fieldsRef.current.get(focusedNameRef.current ?? '')?.view;
    if (!view) return;
    const { top, bottom } = await measureField(view);
    // The keyboard overlaps the scroll view by the bottom inset.
    const visibleHeight = viewportRef.current.height - insets.bottom;
    // Within a field that is taller than the viewport, the platform follows the caret.
    const requiredOffset = Math.min(top, bottom - visibleHeight);
    if (requiredOffset > viewportRef.current.offset) scrollToOffset(requiredOffset);
  }

  const registry: FieldRegistry = {
    registerField(name, view, isInvalid) {
      if (view) fieldsRef.current.set(name, { view, isInvalid });
      else fieldsRef.current.delete(name);
    },
    setFocusedField(name) {
      focusedNameRef.current = name;
      void revealFocusedField();
    },
  };

  const scrollProps: ScrollViewProps = {
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    // A multiline field grows with its text.
    onContentSizeChange: () => void revealFocusedField(),
    // The keyboard shrinks the scroll view.
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      void revealFocusedField();
    },
  };

  const hasField = (name: string) => fieldsRef.current.has(name);

  return { scrollRef, contentRef, scrollProps, registry, hasField, scrollToFirstError };
}
