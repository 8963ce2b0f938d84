import { createContext, createElement, useContext, type JSXElementConstructor } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Point {
  x: number;
  y: number;
}

/** A fill without children: the native gradient runs through React Native's interop layer. */
export interface GradientProps {
  colors: string[];
  start: Point;
  end: Point;
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}

export type GradientComponent = JSXElementConstructor<GradientProps>;

export const GradientContext = createContext<GradientComponent | null>(null);

export const LEFT_TO_RIGHT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };
export const TOP_TO_BOTTOM = { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } };

export function Gradient({ style, ...props }: GradientProps) {
  const component = useContext(GradientContext);
  if (!component) {
    throw new Error('Gradient was rendered outside GradientContext');
  }
  return (
    // On Android, the native gradient view ignores pointerEvents and would intercept touches.
    <View style={[styles.container, style]}>
      {createElement(component, { ...props, style: StyleSheet.absoluteFill })}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
