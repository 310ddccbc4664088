import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { BottomSheet } from './bottom-sheet';
import { OverlayHost } from './overlay';

function getHostAncestors({ parent }) {
  if (!parent) return [];
  return [...(typeof parent.type === 'string' ? [parent] : []), ...getHostAncestors(parent)];
}

beforeEach(async () => {
  render(
    <OverlayHost>
      <BottomSheet open title="Title" onClose={jest.fn()}>
        <Text>Content</Text>
      </BottomSheet>
    </OverlayHost>,
  );
  await screen.findByText('Content');
});

test('no ancestor claims the touch responder, which would disable native scrolling', () => {
  const responders = getHostAncestors(screen.getByText('Content')).filter(({ props }) =>
    props.onStartShouldSetResponder?.(),
  );
  expect(responders.length).toBe(0);
});

test('the view that handles the accessibility escape gesture is not flattened', () => {
  const dialog = getHostAncestors(screen.getByText('Content')).find(({ props }) => props.onAccessibilityEscape);
  expect(dialog.props.collapsable).toBe(false);
});
