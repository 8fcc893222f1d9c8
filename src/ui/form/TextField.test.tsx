import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';
import { LanguageContext } from '../../i18n/useLocalization';

afterEach(() => jest.clearAllMocks());

test('announces an error once while the user keeps typing', async () => {
  await render(<TextField label="Title" value="a" error="Too short" />);

  await screen.rerender(<TextField label="Title" value="ab" error="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too short']]);
});

test('labels the button that closes the iOS number pad in the app language', async () => {
  await render(
    <LanguageContext value="ko">
      <TextField label="계좌번호" inputMode="numeric" />
    </LanguageContext>,
  );

  expect(screen.getByLabelText('계좌번호')).toHaveProp('inputAccessoryViewButtonLabel', '완료');
});
