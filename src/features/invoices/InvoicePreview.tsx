import { View } from 'react-native';

import { renderInvoiceHtml } from './document/renderInvoiceHtml';
import type { Invoice } from '../../domain/invoice';
import { useLocalization } from '../../i18n/useLocalization';
import { PAGE_SIZE } from '../../services/documents';
import { useServices } from '../../services/services';
import { COLORS_BY_SCHEME } from '../../ui/theme/colors';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII } from '../../ui/theme/tokens';

export function InvoicePreview({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const { DocumentPreview } = useServices();
  const localization = useLocalization();
  const { t, formatAmount } = localization;
  return (
    <View style={styles.page}>
      <DocumentPreview
        html={renderInvoiceHtml(invoice, localization)}
        label={t('invoices.previewLabel', {
          number: invoice.number,
          amount: formatAmount(invoice.dueAmount),
        })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height,
    overflow: 'hidden',
    borderRadius: RADII.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: COLORS_BY_SCHEME.light.surface,
  },
}));
