import type { KeyboardEvent, PointerEvent } from 'react';

function releaseMouse({ pointerType, pointerId, target }: PointerEvent) {
  if (pointerType === 'mouse' && target instanceof Element) target.releasePointerCapture(pointerId);
}

/** A gesture detector captures the mouse, which would stop a selection at the end of its first line. */
export const mouseSelectionProps = { onPointerDown: releaseMouse, onPointerMove: releaseMouse };

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1, Tab: 1 };

/** A recycling list holds its rows in no order, so the keys are steered by where the rows are drawn. */
export const rowOrderProps = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = (STEPS[event.key] ?? 0) * (event.shiftKey ? -1 : 1);
    if (step === 0) return;
    const rows = [...event.currentTarget.querySelectorAll('button')];
    const drawn = [...rows].sort(
      (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
    );
    const next = drawn[drawn.findIndex((row) => row === event.target) + step];
    if (next) {
      event.preventDefault();
      next.focus({ preventScroll: true });
      next.scrollIntoView({ block: 'center' });
    } else if (event.key === 'Tab') {
      // From the page's own first or last row, the browser's Tab leaves the list.
      rows.at(step > 0 ? -1 : 0)?.focus({ preventScroll: true });
    }
  },
};
