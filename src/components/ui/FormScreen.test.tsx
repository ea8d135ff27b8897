import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

function getBottomOffset() {
  const [scrollView] = screen.container.queryAll(({ props }) => 'bottomOffset' in props);
  return scrollView.props.bottomOffset;
}

test.each([
  { multiline: true, error: 'Tell us what happened', expectedClearance: 74 },
  { multiline: true, error: undefined, expectedClearance: 0 },
  { multiline: false, error: 'Tell us what happened', expectedClearance: 0 },
])(
  'scrolls $expectedClearance dp further for multiline=$multiline and error=$error',
  async ({ expectedClearance, ...fieldProps }) => {
    await renderComponent(
      <FormScreen>
        <TextField label="Details" {...fieldProps} />
      </FormScreen>,
    );
    const initialOffset = getBottomOffset();

    await fireEvent(screen.getByLabelText('Details'), 'focus');

    expect(getBottomOffset() - initialOffset).toBe(expectedClearance);
  },
);
