import { Alert } from 'react-native';

import type { Dialogs } from '../services/dialogs';

export const dialogs: Dialogs = {
  showDialog: ({ title, message, actions }) =>
    new Promise((resolve) => {
      const buttons = actions.map(({ id, label, style }) => ({
        text: label,
        style,
        onPress: () => resolve(id),
      }));
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
    }),
};
