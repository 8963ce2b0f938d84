import Svg, { Path, Rect } from 'react-native-svg';

const PALETTES = [
  ['#1F3445', '#E37B40', '#EFE6D2', '#2F6277'],
  ['#2B4434', '#E0B84A', '#B0673A', '#F0E6C0'],
  ['#3B2440', '#E58FA8', '#F2C14E', '#6F4E8C'],
  ['#E4DAC6', '#2F5D68', '#BC4A35', '#1F2A30'],
  ['#24272B', '#BCCB72', '#5FA898', '#E9E4D4'],
];
const TILE_SHAPES = ['M0 0h1a1 1 0 0 1-1 1z', 'M0 0h1L0 1z', 'M0 .5a.5.5 0 0 1 1 0V1H0z'];
const COLUMN_COUNT = 2;
const TILE_COUNT = 6;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash;
}

/** A geometric pattern that is always the same for one `seed`. */
export function PosterPattern({ seed }: { seed: string }) {
  const [backgroundColor, ...tileColors] = PALETTES[hashText(seed) % PALETTES.length] ?? [];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 2 3">
      <Rect width={2} height={3} fill={backgroundColor} />
      {Array.from({ length: TILE_COUNT }, (_, index) => {
        const hash = hashText(`${index}${seed}`);
        const offset = `${index % COLUMN_COUNT} ${Math.floor(index / COLUMN_COUNT)}`;
        return (
          <Path
            key={index}
            d={TILE_SHAPES[hash % TILE_SHAPES.length]}
            fill={tileColors[index % tileColors.length]}
            transform={`translate(${offset}) rotate(${90 * (hash % 4)} 0.5 0.5)`}
          />
        );
      })}
    </Svg>
  );
}
