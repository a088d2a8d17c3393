/** As far as a finger goes before Chromium decides whether it scrolls. */
const SLOP = 15;

function hasTouchAction(event: PointerEvent, action: string): boolean {
  return event
    .composedPath()
    .some((target) => target instanceof Element && getComputedStyle(target).touchAction === action);
}

/**
 * Chromium starts a fling after any quick drag, even one that `touch-action` kept from scrolling,
 * and then swallows the next tap to stop it. It starts none if the drag's moves were handled.
 */
export function stopIdleFlings(): void {
  const onPointerDown = (down: PointerEvent): void => {
    if (down.pointerType !== 'touch' || !down.isPrimary) return;
    let isOurs = hasTouchAction(down, 'none');
    if (!isOurs && !hasTouchAction(down, 'pan-y')) return;

    const lifted = new AbortController();
    const options = { passive: false, signal: lifted.signal };
    const onMove = (move: TouchEvent): void => {
      const { clientX = 0, clientY = 0 } = move.touches[0] ?? {};
      const [across, along] = [Math.abs(clientX - down.clientX), Math.abs(clientY - down.clientY)];
      // Nothing else wants it, and react-native-web would search the whole tree for a responder.
      if (isOurs) move.stopPropagation();
      if (Math.hypot(across, along) <= SLOP) return;
      isOurs ||= across > along;
      if (!isOurs) lifted.abort();
      else if (move.cancelable) move.preventDefault();
    };
    const onEnd = ({ touches }: TouchEvent): void => {
      if (touches.length === 0) lifted.abort();
    };
    // On the target itself, which keeps getting its touches even if it leaves the page.
    const target = down.target as HTMLElement;
    target.addEventListener('touchmove', onMove, options);
    target.addEventListener('touchend', onEnd, options);
    target.addEventListener('touchcancel', onEnd, options);
  };
  document.addEventListener('pointerdown', onPointerDown, true);
}
