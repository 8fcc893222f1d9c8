import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/tokens';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="secondary" />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearField', { label })}
          icon={X}
          size={18}
          color="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  input: { flex: 1 },
}));
