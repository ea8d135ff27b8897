jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = require('react');
  const mock = require('@gorhom/bottom-sheet/mock');

  // The library's mock omits the handle, which holds the Map's title and search field.
  class BottomSheet extends mock.default {
    render() {
      const { handleComponent, children } = this.props;
      return createElement(Fragment, null, createElement(handleComponent), children);
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});
