import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, font, fontSize, space } from '@/styles/tokens';

// The chart library loads only when a chart is shown.
const LineChart = lazy(async () => ({ default: (await import('react-native-chart-kit')).LineChart }));

const HEIGHT = 180;
const MAX_LABELS = 5;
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
}

/** Time runs left to right in both languages. */
export function TrendChart({ description, points, formatValue }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const labelEvery = Math.ceil(points.length / MAX_LABELS);
  const data = {
    labels: points.map(({ label }, index) => (index % labelEvery === 0 ? label : '')),
    datasets: [{ data: points.map(({ value }) => value) }],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <Suspense>
        {width > 0 && points.length > 0 && (
          <LineChart
            data={data}
            width={width}
            height={HEIGHT}
            chartConfig={CONFIG}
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
