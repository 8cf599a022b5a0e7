import { clamp } from "../../../domain/time";

const CARD_GAP = 16;

/**
 * Puts the card on the side of `frame` with more room, and keeps it between `top` and `bottom`.
 * `arrowSide` is the card's edge that faces the frame, or null when the card has to cover it.
 */
export function calculateCardPosition({ frame, cardHeight, top, bottom }) {
  if (!frame) return { y: Math.max(top, (top + bottom - cardHeight) / 2), arrowSide: null };
  const frameBottom = frame.y + frame.height;
  const isAbove = frame.y - top > bottom - frameBottom;
  const preferredY = isAbove ? frame.y - CARD_GAP - cardHeight : frameBottom + CARD_GAP;
  const y = clamp(preferredY, top, bottom - cardHeight);
  if (y !== preferredY) return { y, arrowSide: null };
  return { y, arrowSide: isAbove ? "bottom" : "top" };
}
