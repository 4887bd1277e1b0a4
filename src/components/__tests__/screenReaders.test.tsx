import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

beforeEach(() => jest.clearAllMocks());

it('reads the description and the trailing label of a row', () => {
  renderComponent(
    <ListRow label="Inches" description="2 m wide" trailingLabel="Current" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Inches' })).toHaveAccessibilityValue({
    text: '2 m wide, Current',
  });
});

it('announces the error of a field', () => {
  renderComponent(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

it('announces a danger notice', () => {
  renderComponent(<Notice tone="danger" message="The save failed." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The save failed.');
});

it('does not announce an information notice', () => {
  renderComponent(<Notice message="Sizes are approximate." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
