import type { Locator } from '@playwright/test';
import { startDrag, type PointerType } from './startDrag';

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses a Board card until its drag starts. */
export async function startCardDrag(
  card: Locator,
  pointerType: PointerType = 'touch',
) {
  const { moveBy, release } = await startDrag(card, pointerType);
  await card.page().getByTestId('dragPreview').waitFor();
  let point = await getCenter(card);

  const moveToPoint = async ({ x = point.x, y = point.y }) => {
    await moveBy(x - point.x, y - point.y);
    point = { x, y };
  };
  const moveOver = async (target: Locator) =>
    moveToPoint(await getCenter(target));
  return { moveToPoint, moveOver, release };
}
