import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { emitContentSizeChange } from '../../../dev/testing/scrollViews';
import { ConfirmDialog } from './ConfirmDialog';

function renderDialog(error) {
  return renderComponent(
    <ConfirmDialog
      visible
      title="Delete?"
      confirmLabel="Delete"
      error={error}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
}

test('scrolls to its buttons once for an error', async () => {
  await renderDialog('Try later.');

  await emitContentSizeChange(screen.getByText('Delete?'));
  await emitContentSizeChange(screen.getByText('Delete?'));

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('stays at its title without an error', async () => {
  await renderDialog(null);

  await emitContentSizeChange(screen.getByText('Delete?'));

  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
});
