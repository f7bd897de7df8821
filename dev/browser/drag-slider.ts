import type { PhoneDriver } from './phone-driver';

/** Drags the thumb of the ConfirmationSlider whose accessible name is `name` to the end of its track. */
export async function dragSlider(driver: PhoneDriver, name: string | RegExp): Promise<void> {
  const slider = driver.getControl(name);
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) {
    throw new Error(`slider ${name} is not visible`);
  }
  const { mouse } = driver.page;
  const middleY = box.y + box.height / 2;
  await mouse.move(box.x + box.height / 2, middleY);
  await mouse.down();
  await mouse.move(box.x + box.width, middleY, { steps: 20 });
  await mouse.up();
}
