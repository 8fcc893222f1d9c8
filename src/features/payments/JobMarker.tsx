import { StyleSheet, View } from 'react-native';

import { useIsRowNarrow } from './useIsRowNarrow';
import type { JobSummary } from '../../domain/entries';
import { Avatar } from '../../ui/Avatar';
import { RADII } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/useColors';

/** The client's initial in the job's colour, or a bar of that colour in a narrow row. */
export function JobMarker({ job }: { job: JobSummary }) {
  const backgroundColor = useColors().tones[job.color].text;
  const isRowNarrow = useIsRowNarrow();
  if (isRowNarrow) return <View style={[styles.bar, { backgroundColor }]} />;
  return <Avatar content={job.client || job.title} tone={job.color} />;
}

const styles = StyleSheet.create({
  bar: {
    width: 4,
    alignSelf: 'stretch',
    marginVertical: 3,
    marginRight: -2,
    borderRadius: RADII.pill,
    opacity: 0.7,
  },
});
