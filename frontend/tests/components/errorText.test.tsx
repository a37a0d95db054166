import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ErrorText } from '@/components/common/ErrorText';

test('an error is announced explicitly only on iOS, which has no live regions', async () => {
  await renderAsync(<ErrorText message="Enter your name" />);
  const messages = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  expect(messages).toEqual(Platform.select({ ios: ['Enter your name'], android: [] }));
});
