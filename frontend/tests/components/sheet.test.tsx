import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, within } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { BackHandler, Dimensions, Platform, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';

function SheetHost({ children }: PropsWithChildren) {
  return (
    <NavigationContainer>
      <Portal.Host>{children}</Portal.Host>
    </NavigationContainer>
  );
}

async function findFooterInScrollView({ windowHeight }: { windowHeight: number }) {
  Dimensions.set({ window: { width: 375, height: windowHeight, scale: 2, fontScale: 1 } });
  jest.mocked(useKeyboardState).mockReturnValue(true);
  await renderAsync(
    <Sheet isOpen onClose={jest.fn()} title="Title" footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Sheet>,
    { wrapper: SheetHost },
  );
  await screen.findByText('Footer');
  return within(screen.UNSAFE_getByType(ScrollView)).queryByText('Footer');
}

test('the footer stays fixed above the keyboard in a tall window', async () => {
  expect(await findFooterInScrollView({ windowHeight: 852 })).toBeNull();
});

test('the footer scrolls with the children above the keyboard in a short window', async () => {
  expect(await findFooterInScrollView({ windowHeight: 667 })).toBeOnTheScreen();
});

function buildSheet(onClose: () => void) {
  return (
    <Sheet isOpen onClose={onClose} title="Title">
      <Text>Content</Text>
    </Sheet>
  );
}

/** The lower sheet gets a new onClose with each call. */
function buildSheetStack(upperSheet?: ReactNode) {
  return (
    <SheetHost>
      {buildSheet(jest.fn())}
      {upperSheet}
    </SheetHost>
  );
}

if (Platform.OS === 'android') {
  test('the back button closes the upper sheet after the lower sheet has rendered again', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const closeUpperSheet = jest.fn();
    const upperSheet = buildSheet(closeUpperSheet);
    await renderAsync(buildSheetStack());
    await screen.rerenderAsync(buildSheetStack(upperSheet));
    await screen.rerenderAsync(buildSheetStack(upperSheet));

    const [, newestListener] = addEventListener.mock.lastCall!;
    newestListener({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(closeUpperSheet).toHaveBeenCalledTimes(1);
  });
}
