import { createContext, createElement, useContext, type JSXElementConstructor } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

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

export function Gradient(props: GradientProps) {
  const component = useContext(GradientContext);
  if (!component) {
    throw new Error('Gradient was rendered outside GradientContext');
  }
  return createElement(component, props);
}
