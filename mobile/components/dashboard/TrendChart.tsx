import { lazy, Suspense, useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineChart as LoadedChart } from 'react-native-chart-kit';
import { color, font, fontSize, space } from '@/styles/tokens';

// The chart library loads only when a chart is shown. If the connection is gone by then, the figures must still show.
const LineChart = lazy<ComponentType<ComponentProps<typeof LoadedChart>>>(() =>
  import('react-native-chart-kit').then(
    (library) => ({ default: library.LineChart }),
    () => ({ default: () => null }),
  ),
);

const HEIGHT = 180;
const MAX_LABELS = 4;
/** A label is centred on its point, so one further along than this would be cut off by the edge. */
const LAST_LABEL_AT = 0.88;
const DIGIT_WIDTH = 0.55 * fontSize.caption;
// The web mirrors by this attribute, and phones by the frame's `direction`.
const LEFT_TO_RIGHT = { dir: 'ltr' };
const CONFIG = {
  backgroundGradientFrom: color.surface,
  backgroundGradientTo: color.surface,
  decimalPlaces: 0,
  color: () => color.brand,
  labelColor: () => color.secondary,
  propsForBackgroundLines: { stroke: color.border, strokeDasharray: '' },
  propsForLabels: { fontFamily: font.regular, fontSize: fontSize.caption },
};

interface TrendChartProps {
  /** Says in a sentence what the chart shows, for screen readers. */
  description: string;
  /** Oldest first, with whole values such as minor units. */
  points: { label: string; value: number }[];
  formatValue(value: number): string;
  /** For amounts, where a scale that starts higher would exaggerate. */
  fromZero?: boolean;
}

/** Time runs left to right in both languages. */
export function TrendChart({ description, points, formatValue, fromZero }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const labelEvery = Math.ceil(points.length / MAX_LABELS);
  const data = {
    labels: points.map(({ label }, index) =>
      index % labelEvery === 0 && index / points.length < LAST_LABEL_AT ? label : '',
    ),
    datasets: [{ data: points.map(({ value }) => value) }],
  };
  // chart-kit reads `paddingRight` as the room for the scale on the left, and cuts off what does not fit.
  const scaleRoom = space.lg + DIGIT_WIDTH * Math.max(0, ...points.map(({ value }) => formatValue(value).length));
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
      {...LEFT_TO_RIGHT}
    >
      <Suspense>
        {width > 0 && points.length > 0 && (
          <LineChart
            data={data}
            width={width}
            height={HEIGHT}
            chartConfig={CONFIG}
            style={{ paddingRight: scaleRoom }}
            fromZero={fromZero}
            withShadow={false}
            withVerticalLines={false}
            withDots={points.length <= 31}
            formatYLabel={(value) => formatValue(Number(value))}
          />
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT + space.sm, overflow: 'hidden', direction: 'ltr' } });
