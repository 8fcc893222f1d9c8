import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';

import type { EntryText } from './entryText';
import { CHIP_HEIGHT, DAY_HEADER_HEIGHT, LANE_HEIGHT } from './gridMetrics';
import type { WeekLayout } from './monthLayout';
import { useChipStyles, useChipStylesByTone } from './useChipStyles';
import type { Overflow } from './weekOverflow';
import { isBanner, type Segment } from './weekSegments';
import type { CalendarEntry } from '../../../domain/calendarEntries';
import { DAYS_PER_WEEK } from '../../../domain/dates';
import { Icon } from '../../../ui/Icon';
import type { ToneName } from '../../../ui/theme/colors';

const SHORT_ASCII_WORD_PATTERN = /^([!-~]{1,3}) /;

interface WeekChipsProps {
  week: WeekLayout;
  fontScale: number;
  entryText: EntryText;
}

/** The chips, bars and banners over a week. A month has up to a hundred, so each is one bare `Text`. */
export function WeekChips({ week, fontScale, entryText }: WeekChipsProps) {
  const chipStyles = useChipStyles();
  const stylesByTone = useChipStylesByTone();

  /** `text` wraps and its frame hides the lines that do not fit, which clips it without an ellipsis. */
  function renderText(key: string, text: string, style: StyleProp<TextStyle>) {
    return (
      <Text key={key} maxFontSizeMultiplier={Math.max(1, fontScale)} textBreakStrategy="simple" style={style}>
        {text}
      </Text>
    );
  }

  function renderSegment(segment: Segment) {
    const { content, columnIndex, columnCount } = segment;
    const key = `${content.key}:${columnIndex}`;
    const frame = getFrame(segment, week.columnWidth, fontScale);
    if (content.kind === 'holiday') {
      // Automatic wrapping leaves the last syllable of `부처님 오신 날` alone on its line.
      const name = segment.laneCount > 1 ? content.name.replace(' ', '\n') : content.name;
      return renderText(key, name, [chipStyles.holiday, frame]);
    }

    const text = entryText.formatChip(content, columnCount * week.columnWidth);
    if (content.kind === 'receipt' && content.amount > 0) {
      return (
        <View key={key} style={[chipStyles.receipt, frame]}>
          <Icon icon={Check} size={11} color="received" />
          {renderText(key, text, chipStyles.receiptText)}
        </View>
      );
    }

    const bannerStyle = isBanner(content) && [
      chipStyles.banner,
      columnCount === 1 && chipStyles.narrowBanner,
    ];
    return renderText(key, joinShortFirstWord(text), [
      stylesByTone[getEntryTone(content)],
      bannerStyle,
      frame,
    ]);
  }

  function renderOverflow({ columnIndex, laneIndex, hiddenCount }: Overflow) {
    const frame = getFrame(
      { columnIndex, columnCount: 1, laneIndex: laneIndex ?? 0, laneCount: 1 },
      week.columnWidth,
      fontScale,
    );
    const style = laneIndex === null ? chipStyles.overflowInHeader : chipStyles.overflowInLane;
    return renderText(`overflow:${columnIndex}`, `+${hiddenCount}`, [frame, style]);
  }

  return (
    <View aria-hidden style={styles.layer}>
      {week.segments.map(renderSegment)}
      {week.overflows.map(renderOverflow)}
    </View>
  );
}

/** Inserts a no-break space, so that `1:1 coaching` is not clipped to `1:1`. */
function joinShortFirstWord(text: string): string {
  return text.replace(SHORT_ASCII_WORD_PATTERN, '$1\u00a0');
}

/** Returns the position and size in points. */
function getFrame(
  { columnIndex, columnCount, laneIndex, laneCount }: Omit<Segment, 'content'>,
  columnWidth: number,
  fontScale: number,
) {
  return {
    left: columnIndex * columnWidth * fontScale,
    right: (DAYS_PER_WEEK - columnIndex - columnCount) * columnWidth * fontScale,
    top: (DAY_HEADER_HEIGHT + laneIndex * LANE_HEIGHT) * fontScale,
    height: (CHIP_HEIGHT + (laneCount - 1) * LANE_HEIGHT) * fontScale,
  };
}

function getEntryTone(entry: CalendarEntry): ToneName {
  switch (entry.kind) {
    case 'workItem':
      return entry.item.job.color;
    case 'deviceEvent':
      return 'neutral';
    case 'payday':
      return entry.state;
    case 'receipt':
      return 'received';
  }
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
