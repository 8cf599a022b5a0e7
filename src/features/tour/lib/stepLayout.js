import { clamp } from "../../../domain/clamp";

const CARD_GAP = 16;
const MIN_SPOTLIGHT_HEIGHT = 48;

/**
 * Puts the card on the side of `frame` with more room, between `top` and `bottom`. Where the two do
 * not fit, `spotlight` is the upper part of `frame`. `arrowSide` is the card's edge that faces it.
 */
export function calculateStepLayout({ frame, cardHeight, top, bottom }) {
  if (!frame) return { cardY: Math.max(top, (top + bottom - cardHeight) / 2) };

  const frameBottom = frame.y + frame.height;
  const aboveY = frame.y - CARD_GAP - cardHeight;
  if (frame.y - top > bottom - frameBottom) {
    return { cardY: Math.max(top, aboveY), spotlight: frame, arrowSide: "bottom" };
  }
  const cardY = clamp(frameBottom + CARD_GAP, top, bottom - cardHeight);
  const height = clamp(cardY - CARD_GAP - frame.y, MIN_SPOTLIGHT_HEIGHT, frame.height);
  return { cardY, spotlight: { ...frame, height }, arrowSide: "top" };
}
