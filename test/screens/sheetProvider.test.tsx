import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetContainer, SheetProvider } from '@/components/common/SheetProvider';

// Like the real provider, this one renders the presented sheets as siblings of its children.
let mockSheets;
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModalProvider: ({ children }) => mockRenderWithSheets(children),
}));

const mockRenderWithSheets = (children) => (
  <>
    {children}
    {mockSheets}
  </>
);

function createTree(sheetNames) {
  mockSheets = sheetNames.map((name) => (
    <SheetContainer key={name}>
      <Text>{name}</Text>
    </SheetContainer>
  ));
  return (
    <SheetProvider>
      <Text>screen</Text>
    </SheetProvider>
  );
}

const getAccessibleTexts = () => screen.getAllByRole('text').map(({ props }) => props.children);

test('only the topmost sheet is accessible', () => {
  render(createTree(['lower', 'upper']));

  expect(getAccessibleTexts()).toEqual(['upper']);
});

test('closing the upper sheet makes the lower one accessible', () => {
  render(createTree(['lower', 'upper']));

  screen.rerender(createTree(['lower']));

  expect(getAccessibleTexts()).toEqual(['lower']);
});

test('closing the last sheet makes the screen accessible', () => {
  render(createTree(['lower']));

  screen.rerender(createTree([]));

  expect(getAccessibleTexts()).toEqual(['screen']);
});
