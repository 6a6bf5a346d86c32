import { sizes } from '@vitrine/theme';

const MAX_CARD_HEIGHT = 560;
const MAX_CARD_WIDTH_FRACTION = 0.64;

// Horizontal distances are in card widths.
const FIRST_NEIGHBOR_DISTANCE = 0.92;
const NEIGHBOR_SPACING = 0.46;
const NEIGHBOR_ANGLE_DEGREES = 42;
const FIRST_NEIGHBOR_SCALE = 0.83;
const SCALE_PER_FURTHER_CARD = 0.945;
/** Cards mounted beyond the screen's edge, so that their photos load before they slide in. */
const OFFSCREEN_CARD_COUNT = 2;

/** The finger travel that moves the carousel by one card, in card widths. */
export const DRAG_DISTANCE_PER_CARD = 0.6;
/** A release continues for the distance that its velocity covers in this time. */
const MOMENTUM_SECONDS = 0.22;
/** In cards per second. A release at least this fast always reaches the next card. */
const MIN_FLICK_VELOCITY = 1.5;

export interface CardSize {
  width: number;
  height: number;
}

export function getCardSize(availableWidth: number, availableHeight: number): CardSize {
  const maxHeightByWidth = (availableWidth * MAX_CARD_WIDTH_FRACTION) / sizes.photoAspectRatio;
  const height = Math.round(Math.min(availableHeight, maxHeightByWidth, MAX_CARD_HEIGHT));
  return { width: Math.round(height * sizes.photoAspectRatio), height };
}

/** Returns how many cards to mount on each side of the centre. */
export function getSideCardCount(availableWidth: number, cardWidth: number): number {
  const sideWidth = availableWidth / 2 / cardWidth - FIRST_NEIGHBOR_DISTANCE;
  return Math.max(1, Math.ceil(sideWidth / NEIGHBOR_SPACING)) + OFFSCREEN_CARD_COUNT;
}

/** Returns the pose of a card that is `offset` cards to the right of the centre. */
export function getCardPose(offset: number) {
  'worklet';
  const turn = Math.min(Math.abs(offset), 1);
  const furtherCardCount = Math.abs(offset) - turn;
  const distance = turn * FIRST_NEIGHBOR_DISTANCE + furtherCardCount * NEIGHBOR_SPACING;
  return {
    translationInCardWidths: Math.sign(offset) * distance,
    angleDegrees: -Math.sign(offset) * turn * NEIGHBOR_ANGLE_DEGREES,
    scale: (1 - turn * (1 - FIRST_NEIGHBOR_SCALE)) * SCALE_PER_FURTHER_CARD ** furtherCardCount,
  };
}

export function clampIndex(index: number, itemCount: number): number {
  'worklet';
  return Math.max(0, Math.min(index, itemCount - 1));
}

/** Returns the card on which a drag comes to rest. `velocity` is in cards per second. */
export function getSnapIndex(position: number, velocity: number, itemCount: number): number {
  'worklet';
  let index = Math.round(position + velocity * MOMENTUM_SECONDS);
  if (velocity >= MIN_FLICK_VELOCITY) index = Math.max(index, Math.ceil(position));
  if (velocity <= -MIN_FLICK_VELOCITY) index = Math.min(index, Math.floor(position));
  return clampIndex(index, itemCount);
}
