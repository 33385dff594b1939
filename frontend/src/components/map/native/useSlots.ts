import type { Bounds } from '@campus/domain/rules/geo';
import { useState } from 'react';
import { overlaps } from '../bounds';

/** Puts each wanted shape that has no slot into the slot of one that is not wanted. The rest stay where they are. */
function refill<Shape>(slots: Shape[], wanted: Shape[]): Shape[] {
  const [held, kept] = [new Set(slots), new Set(wanted)];
  const waiting = wanted.filter((shape) => !held.has(shape));
  return slots.map((shape) => (kept.has(shape) ? shape : (waiting.pop() ?? shape)));
}

/**
 * The shapes to draw, of `all` with the largest first, in a list whose length never changes with the view.
 * Each is a native view, which a pan then reshapes at most, and never adds or removes.
 */
export function useSlots<Shape extends Bounds>(all: Shape[], most: number, view: Bounds): Shape[] {
  const fill = (slots = all.slice(0, most)) => {
    const wanted = all.filter((shape) => overlaps(shape, view)).slice(0, most);
    return { all, view, slots: refill(slots, wanted) };
  };
  const [filled, setFilled] = useState(() => fill());
  if (filled.all !== all) setFilled(fill());
  else if (filled.view !== view) setFilled(fill(filled.slots));
  return filled.slots;
}
