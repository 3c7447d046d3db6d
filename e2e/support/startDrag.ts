import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;

export type PointerType = 'touch' | 'mouse';
type Point = { x: number; y: number };
type Pointer = {
  moveTo: (point: Point) => Promise<unknown>;
  release: () => Promise<unknown>;
};

export type Drag = {
  moveBy: (deltaX: number, deltaY: number) => Promise<void>;
  release: () => Promise<unknown>;
};

/** Uses the browser's input pipeline, so the touch competes with scrolling as a finger does. */
async function pressTouch(page: Page, start: Point): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: Point[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', start);
  return {
    moveTo: point => sendTouch('touchMove', point),
    release: () => sendTouch('touchEnd'),
  };
}

async function pressMouse({ mouse }: Page, start: Point): Promise<Pointer> {
  await mouse.move(start.x, start.y);
  await mouse.down();
  return { moveTo: ({ x, y }) => mouse.move(x, y), release: () => mouse.up() };
}

/** Presses the centre of `target` and keeps the pointer down. */
export async function startDrag(
  target: Locator,
  pointerType: PointerType,
): Promise<Drag> {
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const pressPointer = pointerType === 'touch' ? pressTouch : pressMouse;
  const { moveTo, release } = await pressPointer(target.page(), point);

  return {
    release,
    moveBy: async (deltaX, deltaY) => {
      for (let step = 0; step < STEP_COUNT; step += 1) {
        point.x += deltaX / STEP_COUNT;
        point.y += deltaY / STEP_COUNT;
        await moveTo(point);
      }
    },
  };
}

export async function swipeElement(
  target: Locator,
  pointerType: PointerType,
  deltaX: number,
  deltaY = 0,
): Promise<void> {
  const drag = await startDrag(target, pointerType);
  await drag.moveBy(deltaX, deltaY);
  await drag.release();
}
