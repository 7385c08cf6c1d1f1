import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '../../config/theme';
import { useWeekMeetings } from '../../hooks/Meetings/useMeetings';
import { playHaptic } from '../../services/feedback';
import { formatWeekdayDate, parseDate } from '../../utils/dates';
import { countMeetingsOn, describeWeek, listWeekDates, shiftDate } from '../../utils/meetings';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import PeriodSelector from '../Common/PeriodSelector';

const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export default function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps): ReactNode {
  const meetings = useWeekMeetings(selectedDate);

  function selectWeek(dayOffset: number): void {
    const dates = listWeekDates(shiftDate(selectedDate, dayOffset));
    onSelect(dates.includes(today) ? today : (dates[0] ?? today));
  }

  function handlePress(date: string): void {
    playHaptic('selection');
    onSelect(date);
  }

  return (
    <>
      <View style={styles.selector}>
        <PeriodSelector
          {...describeWeek(selectedDate)}
          unit="week"
          fill="background"
          onPrevious={() => selectWeek(-7)}
          onNext={() => selectWeek(7)}
        />
      </View>
      <View style={styles.days}>
        {listWeekDates(selectedDate).map((date) => {
          const isSelected = date === selectedDate;
          const meetingCount = countMeetingsOn(meetings, date);
          const restingColor =
            date === today ? 'accent' : meetingCount > 0 ? 'textPrimary' : 'textMuted';
          return (
            <Pressable
              key={date}
              role="button"
              aria-label={`${formatWeekdayDate(date)}, ${formatCount(meetingCount, 'meeting')}`}
              aria-selected={isSelected}
              onPress={() => handlePress(date)}
              style={({ pressed }) => [
                layout.center,
                styles.day,
                isSelected && styles.selectedDay,
                pressed && layout.pressed,
              ]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'textInverse' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {format(parseDate(date), 'EEE')}
              </AppText>
              <AppText
                variant="headline"
                color={isSelected ? 'textInverse' : restingColor}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {format(parseDate(date), 'd')}
              </AppText>
              <View style={styles.dots}>
                {Array.from({ length: Math.min(meetingCount, MAX_DOT_COUNT) }, (_value, index) => (
                  <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
                ))}
              </View>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  days: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  day: {
    flex: 1,
    minWidth: sizes.minTouchTarget,
    minHeight: 64,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  selectedDay: { backgroundColor: colors.accent },
  dots: { flexDirection: 'row', gap: 3, height: 4, marginTop: spacing.xs },
  dot: { width: 4, borderRadius: radius.full, backgroundColor: colors.accentText },
  selectedDot: { backgroundColor: colors.textInverse },
});
