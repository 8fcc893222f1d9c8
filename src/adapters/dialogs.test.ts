import { Alert } from 'react-native';

import { dialogs } from './dialogs';

const OPTIONS = {
  title: 'Delete?',
  actions: [
    { id: 'keep', label: 'Keep', style: 'cancel' },
    { id: 'delete', label: 'Delete' },
  ],
};

test('resolves to the id of the pressed button', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === 'Delete').onPress(),
    );

  expect(await dialogs.showDialog(OPTIONS)).toBe('delete');
});

test('resolves to null when the dialog is dismissed', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await dialogs.showDialog(OPTIONS)).toBeNull();
});
