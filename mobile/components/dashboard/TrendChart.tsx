import { roundScale } from '@butcher/domain';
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

/** One of how many labels there is room for. Past a few it is whole weeks, so that days show the same weekday. */
function labelStep(labels: string[], room: number): number {
  const labelWidth = DIGIT_WIDTH * Math.max(...labels.map((label) => label.length));
  const step = Math.ceil((labelWidth * labels.length) / room);
  return step <= 4 ? step : 7 * Math.ceil(step / 7);
}

/** Time runs left to right in both languages. */
export function TrendChart({ description, points, formatValue, fromZero }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const values = points.map(({ value }) => value);
  const { least, most, steps } = roundScale(fromZero ? [0, ...values] : values);
  const scaleText = (value: number): string => formatValue(value).replace(/\.0+(?!\d)/, '');
  const marks = Array.from({ length: steps + 1 }, (_, step) => scaleText(least + (step * (most - least)) / steps));
  // chart-kit reads `paddingRight` as the room for the scale on the left, and cuts off what does not fit.
  const scaleRoom = space.xl + DIGIT_WIDTH * Math.max(...marks.map((mark) => mark.length));
  const named = points.filter(({ label }) => label);
  const every = labelStep(
    named.map(({ label }) => label),
    width - scaleRoom,
  );
  const labelled = new Set(named.filter((_point, index) => index % every === 0));
  const data = {
    labels: points.map((point, index) =>
      labelled.has(point) && index / points.length < LAST_LABEL_AT ? point.label : '',
    ),
    // chart-kit's axis runs from the least value to the greatest, so an unseen line gives it round ends.
    datasets: [{ data: values }, { data: [least, most], withDots: false, color: () => 'transparent' }],
  };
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
            segments={steps}
            withShadow={false}
            withVerticalLines={false}
            withDots={points.length <= 31}
            formatYLabel={(value) => scaleText(Number(value))}
          />
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT + space.sm, overflow: 'hidden', direction: 'ltr' } });
