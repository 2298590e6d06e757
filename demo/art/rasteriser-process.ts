import sharp from 'sharp';
import type { RasterJob, RasterResult } from './rasteriser';

process.on('disconnect', () => process.exit());

process.on('message', async ({ id, svg }: RasterJob) => {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
  if (process.connected) process.send?.({ id, jpeg } satisfies RasterResult);
});
