import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import dayjs from 'dayjs';

import { HOME_SAMPLES } from './homeSamples';
import { LEISURE_SAMPLES, SD_CARD_SAMPLES } from './leisureSamples';
import { MONEY_SAMPLES } from './moneySamples';
import { listMonthlySamples } from './monthlySamples';
import { NAME_ONLY_SAMPLES } from './nameOnlySamples';
import type { SampleFile } from './SampleFile';
import { TRAVEL_SAMPLES } from './travelSamples';

interface VolumePaths {
  readonly internalPath: string;
  readonly sdCardPath: string;
}

/** Writes the samples unless `directory` exists. Returns the paths of the two volumes. */
export async function writeSampleVolumes(directory: string): Promise<string[]> {
  const internalPath = join(directory, 'internal');
  const sdCardPath = join(directory, 'sd-card');
  if (!existsSync(directory)) {
    await writeSampleFiles({ internalPath, sdCardPath }, Date.now());
  }
  return [internalPath, sdCardPath];
}

export async function writeSampleFiles(
  { internalPath, sdCardPath }: VolumePaths,
  currentTimeMs: number,
): Promise<void> {
  const internalSamples = [
    ...HOME_SAMPLES,
    ...MONEY_SAMPLES,
    ...TRAVEL_SAMPLES,
    ...LEISURE_SAMPLES,
    ...NAME_ONLY_SAMPLES,
    ...listMonthlySamples(currentTimeMs),
  ];
  await writeVolume(internalPath, internalSamples, currentTimeMs);
  await writeVolume(sdCardPath, SD_CARD_SAMPLES, currentTimeMs);
  await mkdir(join(internalPath, 'Documents/Drafts'));
}

async function writeVolume(
  volumePath: string,
  samples: readonly SampleFile[],
  currentTimeMs: number,
): Promise<void> {
  for (const sample of samples) {
    const path = join(volumePath, sample.path);
    const modifiedAt = dayjs(currentTimeMs).subtract(sample.ageDays, 'day').toDate();
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, await sample.buildContent());
    await utimes(path, modifiedAt, modifiedAt);
  }
}
