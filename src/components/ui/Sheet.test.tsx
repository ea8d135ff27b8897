import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import '@app/i18n';

import { findScrollView } from '../../../dev/testing/scrollViews';
import { Button, Sheet, ToastProvider, useToast } from '.';

const onHidden = jest.fn();

function SheetSequence() {
  const [openName, setOpenName] = useState('First');
  const showToast = useToast();

  return ['First', 'Second'].map(name => (
    <Sheet
      key={name}
      visible={name === openName}
      title={name}
      onClose={() => setOpenName(null)}
      onHidden={onHidden}
    >
      <Button label="Next" onPress={() => setOpenName('Second')} />
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
    </Sheet>
  ));
}

function OverlappingSheets({ isSecondVisible }) {
  return (
    <>
      <Sheet visible title="First" onClose={jest.fn()} />
      <Sheet visible={isSecondVisible} title="Second" onClose={jest.fn()} />
    </>
  );
}

function getModal() {
  return screen.container.queryAll(element => element.type === 'Modal')[0];
}

/** Returns the first sheet's native callbacks, after the system has reported it on screen. */
async function renderSheets() {
  await render(<SheetSequence />, { wrapper: ToastProvider });
  const { onShow, onDismiss, onRequestClose } = getModal().props;
  await act(() => onShow());
  return { onDismiss, onRequestClose };
}

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

function dragHeader(translationY) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));
  afterEach(() => jest.restoreAllMocks());

  test('opens only after the previous sheet is dismissed', async () => {
    const { onDismiss } = await renderSheets();

    await pressButton('Next');
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
    await act(() => onDismiss());

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('waits for the dismissal of a sheet that was unmounted', async () => {
    await renderSheets();

    await screen.rerender(<Sheet visible title="Replacement" onClose={jest.fn()} />);
    expect(screen.queryByText('Replacement')).not.toBeOnTheScreen();
    await act(() => jest.advanceTimersByTime(500));

    expect(screen.getByText('Replacement')).toBeOnTheScreen();
  });

  test('calls onHidden only after it is dismissed', async () => {
    const { onDismiss } = await renderSheets();

    await pressButton('Next');
    expect(onHidden).not.toHaveBeenCalled();
    await act(() => onDismiss());

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('replaces a sheet that is still open, once that sheet is dismissed', async () => {
    await render(<OverlappingSheets isSecondVisible={false} />);
    const { onShow, onDismiss } = getModal().props;
    await act(() => onShow());

    await screen.rerender(<OverlappingSheets isSecondVisible />);
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
    await act(() => onDismiss());

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  test('lets the open sheet finish its presentation before replacing it', async () => {
    await render(<OverlappingSheets isSecondVisible={false} />);

    await screen.rerender(<OverlappingSheets isSecondVisible />);

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  test('replaces a sheet whose presentation the system dropped', async () => {
    await render(<OverlappingSheets isSecondVisible={false} />);

    await screen.rerender(<OverlappingSheets isSecondVisible />);
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('opens only the later of two sheets requested together', async () => {
    await render(<OverlappingSheets isSecondVisible />);

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  test('shows the earlier sheet after the later one is dismissed', async () => {
    await render(<OverlappingSheets isSecondVisible />);
    const { onShow, onDismiss } = getModal().props;
    await act(() => onShow());

    await screen.rerender(<OverlappingSheets isSecondVisible={false} />);
    await act(() => onDismiss());

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test('replaces the previous sheet without a dismissal event', async () => {
    await renderSheets();

    await pressButton('Next');

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('opens above a sheet that is still open', async () => {
    await render(<OverlappingSheets isSecondVisible={false} />);

    await screen.rerender(<OverlappingSheets isSecondVisible />);

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('closes on the back button', async () => {
    const { onRequestClose } = await renderSheets();

    await act(() => onRequestClose());

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });
});

test('closes when its header is dragged far down', async () => {
  await renderSheets();

  await dragHeader(200);
  await act(() => jest.advanceTimersByTime(100));

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

test('stays open after a short drag', async () => {
  await renderSheets();

  await dragHeader(20);
  await act(() => jest.advanceTimersByTime(100));

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('shows a toast inside its modal', async () => {
  await renderSheets();

  await pressButton('Save');

  expect(getModal()).toContainElement(screen.getByText('Saved'));
});

test('hands its toast to the screen when it closes', async () => {
  const { onRequestClose } = await renderSheets();
  await pressButton('Save');

  await act(() => onRequestClose());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('shows its error outside the scrolling content', async () => {
  await render(
    <Sheet
      visible
      title="Publish"
      error="Try later."
      footer={<Button label="Save" onPress={jest.fn()} />}
      onClose={jest.fn()}
    />,
  );

  expect(findScrollView(screen.getByText('Try later.'))).toBeNull();
});

test('limits the height of its title, which does not scroll', async () => {
  await renderSheets();

  expect(screen.getByText('First').props).toMatchObject({
    numberOfLines: 3,
    maxFontSizeMultiplier: 1.4,
  });
});
