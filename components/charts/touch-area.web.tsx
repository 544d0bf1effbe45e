import { useRef, type MouseEvent } from 'react';

import { DRAG_SLOP, type TouchAreaProps } from './touch-props';

function pointOf({ clientX, clientY, currentTarget }: MouseEvent) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** A browser tells a tap from a scroll by itself, so no gesture library need load with the first chart. */
export function TouchArea({ onTap, onDrag, children }: TouchAreaProps) {
  const press = useRef<{ x: number; dragging: boolean }>(null);
  return (
    <div
      style={{ touchAction: onDrag ? 'pan-y' : 'manipulation', userSelect: 'none' }}
      onClick={(event) => onTap(pointOf(event))}
      onPointerDown={({ clientX, currentTarget, pointerId }) => {
        press.current = { x: clientX, dragging: false };
        currentTarget.setPointerCapture(pointerId);
      }}
      onPointerMove={(event) => {
        if (!press.current) return;
        if (Math.abs(event.clientX - press.current.x) > DRAG_SLOP) press.current.dragging = true;
        if (press.current.dragging) onDrag?.(pointOf(event));
      }}
      onLostPointerCapture={() => (press.current = null)}
    >
      {children}
    </div>
  );
}
