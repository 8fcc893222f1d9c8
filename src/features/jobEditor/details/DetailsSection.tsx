import Palette from 'lucide-react-native/icons/palette';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ClientField } from './ClientField';
import type { JobText } from '../../../domain/job';
import { useLocalization } from '../../../i18n/useLocalization';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { FormTextField } from '../../../ui/form/FormTextField';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useJobColor } from '../useJobColor';
import type { DraftController } from '../useJobDraft';

const ACTIVE_STATUSES = ['open', 'done'] as const;

interface DetailsSectionProps {
  control: Control<JobText>;
  draft: DraftController;
  onChooseColor: () => void;
}

export function DetailsSection({ control, draft, onChooseColor }: DetailsSectionProps) {
  const { t } = useLocalization();
  const { color, status } = draft.job;
  const resolvedColor = useJobColor(draft.job);

  return (
    <>
      <Section title={t('jobEditor.details.title')}>
        <Card style={styles.card}>
          <ClientField control={control} />
          <FormTextField
            control={control}
            name="note"
            label={t('jobEditor.details.note')}
            placeholder={t('jobEditor.details.notePlaceholder')}
            multiline
          />
          <ListRow
            title={t('common.color')}
            value={color ? t(`common.colors.${color}`) : t('jobEditor.details.automaticColor')}
            leading={<Avatar content={Palette} tone={resolvedColor} size={32} />}
            onPress={onChooseColor}
          />
        </Card>
      </Section>
      {status !== 'cancelled' && (
        <Section title={t('jobEditor.details.status')}>
          <SegmentedControl
            label={t('jobEditor.details.status')}
            options={ACTIVE_STATUSES.map((value) => ({
              value,
              label: t(`jobEditor.details.statuses.${value}`),
            }))}
            value={status}
            onChange={(nextStatus) => draft.setFields({ status: nextStatus })}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 6 },
});
