import { screen, waitFor } from '@testing-library/react-native';
import { buildItem } from './builders';

export const TITLES = ['Apple Girl', 'Violet', 'The Zebra'];
const TILE_NAME = /^[^:]+, Pipwillow/;

export const buildItems = (overrides = {}) =>
  TITLES.map((title) => buildItem({ title, ...overrides }));
export const findTile = (title) => screen.findByRole('button', { name: `${title}, Pipwillow` });
export const listTiles = () => screen.queryAllByLabelText(TILE_NAME);
export const waitForTileCount = (count) => waitFor(() => expect(listTiles().length).toBe(count));
