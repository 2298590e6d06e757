import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Svg } from './svg';

export interface RasterJob {
  id: number;
  svg: Svg;
}

export interface RasterResult {
  id: number;
  jpeg: Uint8Array;
}

export interface Rasteriser {
  toJpeg(svg: Svg): Promise<Uint8Array>;
  close(): void;
}

/** Runs in a process of its own, because a server turns off the SVG loader for its whole process, threads included. */
export function startRasteriser(): Rasteriser {
  const child = fork(fileURLToPath(new URL('rasteriser-process.ts', import.meta.url)), {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const deliveries: ((jpeg: Uint8Array) => void)[] = [];
  child.on('message', ({ id, jpeg }: RasterResult) => deliveries[id]?.(jpeg));
  const stopped = new Promise((resolve) => child.on('exit', resolve).on('error', resolve));

  return {
    toJpeg: (svg) =>
      new Promise((resolve, reject) => {
        child.send({ id: deliveries.push(resolve) - 1, svg } satisfies RasterJob);
        void stopped.then(() => reject(new Error('The process that draws the demo’s pictures stopped early.')));
      }),
    close: () => void child.kill(),
  };
}
