import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point within an element, as shares of its width and height, once it has stopped moving. */
export async function pointIn(element: Locator, across = 0.5, down = 0.5): Promise<Point> {
  const handle = await element.elementHandle();
  await handle?.waitForElementState('stable');
  const box = await element.boundingBox();
  if (!box) throw new Error(`Not on screen: ${String(element)}`);
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** Real touches, several at once, which Playwright's own touchscreen cannot make. */
export class Fingers {
  private readonly held = new Map<number, Point>();
  private session: Promise<CDPSession> | undefined;

  constructor(private readonly page: Page) {}

  /** Resolves to where the finger landed. */
  async down(target: Point | Locator, finger = 0): Promise<Point> {
    const point = 'x' in target ? target : await pointIn(target);
    await this.send('touchStart', this.held.set(finger, point));
    return point;
  }

  /** Moves in a straight line, one step each frame. */
  async move(to: Point, { finger = 0, steps = 1 } = {}): Promise<void> {
    const from = this.held.get(finger) ?? to;
    for (let step = 1; step <= steps; step++) {
      const along = (start: number, end: number): number => start + ((end - start) * step) / steps;
      this.held.set(finger, { x: along(from.x, to.x), y: along(from.y, to.y) });
      await this.send('touchMove', this.held);
    }
  }

  async up(finger = 0): Promise<void> {
    const lifted = [...this.held].filter(([id]) => id === finger);
    this.held.delete(finger);
    await this.send('touchEnd', lifted);
  }

  /** Takes every touch away, as the system does for a call or its own gesture. */
  async cancel(): Promise<void> {
    this.held.clear();
    await this.send('touchCancel', []);
  }

  async tap(target: Point | Locator, finger = 0): Promise<void> {
    await this.down(target, finger);
    await this.up(finger);
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    fingers: Iterable<[number, Point]>,
  ): Promise<void> {
    const touchPoints = [...fingers].map(([id, point]) => ({ id, ...point }));
    this.session ??= this.page.context().newCDPSession(this.page);
    await (await this.session).send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
