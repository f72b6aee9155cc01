import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { chart, color, radius, size } from './theme';

const { width, height, inset, markersUpTo } = chart.line;

type Props = {
  /** In order of x, which is a whole number. Where an x is missing, the line has a gap. */
  points: { x: number; y: number }[];
  range: { min: number; max: number };
  description: string;
};

export function LineChart({ points, range, description }: Props) {
  const first = points[0]?.x ?? 0;
  const span = (points.at(-1)?.x ?? 0) - first;
  const left = (x: number) => (span === 0 ? width / 2 : inset + ((x - first) / span) * (width - 2 * inset));
  const top = (y: number) => inset + ((range.max - y) / (range.max - range.min)) * (height - 2 * inset);

  let line = '';
  let markers = '';
  points.forEach(({ x, y }, index) => {
    const at = `${left(x).toFixed(1)} ${top(y).toFixed(1)}`;
    const continues = points[index - 1]?.x === x - 1;
    line += (continues ? 'L' : 'M') + at;
    // Over years, only a month that stands alone needs a dot to be seen.
    if (span < markersUpTo || (!continues && points[index + 1]?.x !== x + 1)) markers += `M${at}h0.01`;
  });
  const grid = [range.min, (range.min + range.max) / 2, range.max].map((y) => `M0 ${top(y)}H${width}`);
  const pen = {
    fill: 'none',
    stroke: color.accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={grid.join('')} stroke={color.inset} />
        <Path testID="chart-line" d={line} {...pen} strokeWidth={size.border} />
        <Path d={markers} {...pen} strokeWidth={chart.marker * 2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: width / height,
    borderRadius: radius.field / 2,
    backgroundColor: color.page,
  },
});
