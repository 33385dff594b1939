import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

const ENTRY = `
  import 'leaflet/dist/leaflet.css';
  import './leafletView.css';
  export { LeafletStage } from './LeafletStage';
`;
const BUILDING = [10, 200, 30];

test('a still map in Android’s web view has its buildings in an image, and no canvas for a capture to miss', async ({
  page,
}) => {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY, resolveDir: 'frontend/src/components/map/leaflet' },
    bundle: true,
    write: false,
    outdir: 'map',
    globalName: 'map',
    loader: { '.png': 'dataurl' },
  });
  for (const { path, text: content } of outputFiles)
    await (path.endsWith('.css') ? page.addStyleTag({ content }) : page.addScriptTag({ content }));

  const drawn = await page.evaluate(async (colour) => {
    const grey = '#888888';
    const ring = [
      [9.9997, 49.9997],
      [10.0003, 49.9997],
      [10.0003, 50.0003],
      [9.9997, 50.0003],
      [9.9997, 49.9997],
    ];
    const scene = {
      markers: [{ id: 'me', kind: 'report', lat: 50.0004, lon: 10, accuracyM: 12 }],
      trail: [],
      bounds: { south: 49.999, north: 50.001, west: 9.999, east: 10.001 },
      following: true,
      inset: { top: 0, bottom: 0 },
      interactive: false,
      palette: { ground: grey, grid: grey, wall: grey, building: `rgb(${colour})`, marker: { report: grey } },
    };
    await new Promise((onDrawn) => {
      const stage = new window.map.LeafletStage(document.body, scene, { onDrawn }, true);
      stage.show(scene);
      stage.setPlaces([{ id: 'hall', name: 'Hall', lat: 50, lon: 10, outline: [[ring]] }]);
    });
    const image = document.querySelector('img');
    const pen = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d');
    pen.drawImage(image, 0, 0);
    const middle = pen.getImageData(image.naturalWidth / 2, image.naturalHeight / 2, 1, 1);
    return [...middle.data.slice(0, 3)];
  }, BUILDING);

  expect(drawn).toEqual(BUILDING);
  await expect(page.locator('img')).toBeInViewport({ ratio: 0.95 });
  await expect(page.locator('svg path')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
});
