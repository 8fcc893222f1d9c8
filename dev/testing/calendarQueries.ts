import { screen } from '@testing-library/react-native';

/** Returns the chips, bars and banners that show `text`. They are hidden from screen readers, which read the day. */
export function queryChips(text: string | RegExp) {
  return screen.queryAllByText(text, { includeHiddenElements: true });
}

/** Returns the day of the month grid for `monthAndDay`, such as `February 17`. */
export function getDay(monthAndDay: string) {
  return screen.getByLabelText(new RegExp(`^\\w+day, ${monthAndDay}(,|$)`));
}

/** Returns the days of the month grid that announce `title`, as `February 17`. */
export function listDaysWith(title: string): string[] {
  return screen
    .queryAllByLabelText(new RegExp(`^\\w+day, .*, ${title}(,|$)`))
    .map((day) => day.props['aria-label'].split(', ')[1]);
}
