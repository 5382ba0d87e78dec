import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';
import Text from '../../../components/ui/Text';
import { themedStyles, useTheme } from '../../../context/ThemeContext';
import { fonts, space } from '../../../styles/tokens';
import { formatAs } from '../../../utils/time';

const TALLEST_BAR = 90;
const ROOM_FOR_COUNT = 20;
// The library's bars fill three quarters of its height, and are this wide before scaling.
const LIBRARY_BAR_WIDTH = 32;

const lookOf = (colors, barWidth) => ({
  color: () => colors.text,
  barPercentage: barWidth / LIBRARY_BAR_WIDTH,
  barRadius: 3,
  backgroundGradientFrom: colors.card,
  backgroundGradientTo: colors.card,
  fillShadowGradientFrom: colors.primary,
  fillShadowGradientTo: colors.primary,
  fillShadowGradientFromOpacity: 1,
  fillShadowGradientToOpacity: 1,
  propsForTopLabels: { fontFamily: fonts.semibold, dy: -space.xs },
});

/** A screen reader skips the bars, and hears each count with its month. */
export default function MonthChart({ months, measure }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View>
      <View
        aria-hidden
        style={styles.bars}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={{ labels: [], datasets: [{ data: months.map((month) => month[measure]) }] }}
            width={width}
            height={(TALLEST_BAR * 4) / 3}
            chartConfig={lookOf(colors, width / months.length / 2)}
            style={{ paddingTop: ROOM_FOR_COUNT, marginTop: -ROOM_FOR_COUNT, paddingRight: 0 }}
            fromZero
            showValuesOnTopOfBars
            showBarTops={false}
            withInnerLines={false}
            withHorizontalLabels={false}
            withVerticalLabels={false}
          />
        )}
      </View>
      <View style={styles.months}>
        {months.map(({ month, [measure]: count }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatAs(month, 'LLLL yyyy')}: ${t(`impact.counts.${measure}`, { count })}`}
            style={styles.month}
          >
            <Text variant="meta" tone="secondary" centred>
              {formatAs(month, 'LLL')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { height: TALLEST_BAR + ROOM_FOR_COUNT, overflow: 'hidden' },
  months: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  month: { flex: 1, paddingTop: space.xs },
}));
