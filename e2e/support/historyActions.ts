import type {Locator} from '@playwright/test';
import type {AppDriver} from './appDriver';

/** Opens History after running `control`, which loads demo activities. */
export async function openDemoHistory(
  app: AppDriver,
  control = 'Load a demo week',
) {
  await app.openHome();
  await app.runControl(control);
  await app.openTab('History');
}

/** Drags across `chart` between two fractions of its width. */
export async function dragAcrossChart(
  chart: Locator,
  from: number,
  to: number,
) {
  const {mouse} = chart.page();
  const {width} = await chart.boundingBox();
  await chart.hover({position: {x: from * width, y: 40}});
  const {x, y} = await chart.boundingBox();
  await mouse.down();
  await mouse.move(x + to * width, y + 40, {steps: 12});
  await mouse.up();
}
