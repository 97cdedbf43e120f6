import type { FakeFile } from '../fakes/FakeConditions';

const PALETTES = [
  { sky: '#FFD9A8', farHills: '#C8846B', nearHills: '#A5645A', water: '#3F7FA6' },
  { sky: '#BFE0F7', farHills: '#7FB59A', nearHills: '#4E8B72', water: '#2F6690' },
  { sky: '#F7C9D9', farHills: '#9D84B7', nearHills: '#6F5C96', water: '#3D5A80' },
] as const;

export async function drawSamplePhoto(paletteIndex: number): Promise<FakeFile> {
  const { sky, farHills, nearHills, water } = PALETTES[paletteIndex] ?? PALETTES[0];
  const shapes = [
    [sky, 'M0 0H1200V900H0Z'],
    ['#FFF6DE', 'M760 210a90 90 0 1 0 1 0Z'],
    [farHills, 'M0 520L230 290L440 470L600 370L860 580H0Z'],
    [nearHills, 'M600 580L940 350L1200 520V580Z'],
    [water, 'M0 570H1200V900H0Z'],
  ] as const;

  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { name: 'photo.jpg', bytes: new Uint8Array(await blob.arrayBuffer()) };
}
