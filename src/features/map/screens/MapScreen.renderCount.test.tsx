import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Pressable } from 'react-native';

import { buildDishDetail, buildPublicKitchen } from '../../../../dev/api/builders/discovery';
import { renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

// Each render of a dish row renders its one image.
jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

const KITCHEN_COUNT = 300;
const DISH_COUNT = 1000;
/** About 220 m, which is too far apart to cluster at the initial zoom. */
const GRID_STEP_DEGREES = 0.002;

const kitchens = Array.from({ length: KITCHEN_COUNT }, (_, index) =>
  buildPublicKitchen({
    name: `Kitchen ${index}`,
    lat: TEST_AREA.lat + Math.floor(index / 20) * GRID_STEP_DEGREES,
    lng: TEST_AREA.lng + (index % 20) * GRID_STEP_DEGREES,
  }),
);
const dishes = Array.from({ length: DISH_COUNT }, (_, index) =>
  buildDishDetail({
    title: `Dish ${index}`,
    kitchen: kitchens[Math.floor((index * KITCHEN_COUNT) / DISH_COUNT)],
    photoUrls: [`/media/${index}.jpg`],
    thumbnailUrl: `/media/${index}.thumb.jpg`,
  }),
);

async function renderDenseMap() {
  const renderedMarkers = [];
  // It omits the marker's drawing: mounting 300 SVG pins would dominate the run time.
  function CountedMarker({ accessibilityLabel, onPress }) {
    renderedMarkers.push(accessibilityLabel);
    return <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} />;
  }
  const { api } = await renderScreen('Map', {
    dishes,
    prepare: ({ services }) => {
      services.map = { ...services.map, Marker: CountedMarker };
    },
  });
  await screen.findByText('1000 dishes · 300 kitchens');
  await screen.findByText('Dish 0');
  return { api, renderedMarkers };
}

function selectKitchen(index) {
  return fireEvent.press(screen.getByLabelText(`Kitchen ${index}, from $80`));
}

function getRenderedFileNames() {
  return Image.mock.calls.map(([{ source }]) => source.uri.split('/').at(-1));
}

test('mounts only the rows near the viewport, with thumbnails', async () => {
  await renderDenseMap();

  expect(screen.getAllByLabelText(/, from \$80$/)).toHaveLength(KITCHEN_COUNT);
  expect(screen.getAllByText(/^Dish \d+$/).length).toBeLessThan(30);
  expect(getRenderedFileNames().filter(name => !name.endsWith('.thumb.jpg'))).toEqual([]);
});

test('a selection re-renders only the previous and the new pin', async () => {
  const { renderedMarkers } = await renderDenseMap();
  await selectKitchen(0);
  renderedMarkers.length = 0;

  await selectKitchen(1);

  expect(renderedMarkers.sort()).toEqual(['Kitchen 0, from $80', 'Kitchen 1, from $80']);
});

test('a selection re-renders only the rows of its kitchen', async () => {
  await renderDenseMap();
  Image.mockClear();

  await selectKitchen(0);

  expect(getRenderedFileNames().sort()).toEqual([
    '0.thumb.jpg',
    '1.thumb.jpg',
    '2.thumb.jpg',
    '3.thumb.jpg',
  ]);
});

test('a selection loads pages until it reaches the dishes of its kitchen', async () => {
  const { api } = await renderDenseMap();

  // Kitchen 80 starts at dish 267, on the third page.
  await selectKitchen(80);

  await waitFor(() => expect(screen.queryByText('Dish 0')).not.toBeOnTheScreen());
  expect(api.getRequests('get', '/dishes')).toHaveLength(3);
});
