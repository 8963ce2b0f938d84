import { findNearestIndex, getX, getY, PLOT_HEIGHT, PLOT_INSET } from './chartGeometry';

const WIDTH = 300;

describe('getY', () => {
  it.each([
    [100, PLOT_INSET],
    [0, PLOT_HEIGHT / 2],
    [-100, PLOT_HEIGHT - PLOT_INSET],
  ])('maps the score %d to %d', (score, expectedY) => {
    expect(getY(score)).toBe(expectedY);
  });
});

describe('getX', () => {
  it('centres a single point', () => {
    expect(getX(0, 1, WIDTH)).toBe(WIDTH / 2);
  });

  it('spaces points evenly between the insets', () => {
    const coordinates = [0, 1, 2].map((index) => getX(index, 3, WIDTH));
    expect(coordinates).toEqual([PLOT_INSET, WIDTH / 2, WIDTH - PLOT_INSET]);
  });
});

describe('findNearestIndex', () => {
  it.each([1, 2, 2000])('inverts getX for %d points', (pointCount) => {
    const indexes = Array.from({ length: pointCount }, (_, index) => index);
    const coordinates = indexes.map((index) => getX(index, pointCount, WIDTH));
    expect(coordinates.map((x) => findNearestIndex(x, pointCount, WIDTH))).toEqual(indexes);
  });

  it('switches to the next point at the midpoint', () => {
    expect([149, 151].map((x) => findNearestIndex(x, 2, WIDTH))).toEqual([0, 1]);
  });

  it('clamps a coordinate outside the plot', () => {
    expect([-500, 900].map((x) => findNearestIndex(x, 10, WIDTH))).toEqual([0, 9]);
  });
});
