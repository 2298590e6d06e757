import { limits, Refusal, type SheetEncoding, type StatementResult } from '@tackle/core';
import { useState } from 'react';
import { change } from '@/data/query-client';
import { type PickedSheet, pickSheet } from '@/platform/pick-sheet';
import { media } from '@/services';

interface Reading {
  file: PickedSheet;
  encoding: SheetEncoding;
}

export type ImportStep =
  | { name: 'choosing' }
  | ({ name: 'reading' } & Reading)
  | ({ name: 'refused'; error: unknown } & Reading)
  | ({ name: 'previewing' | 'importing' | 'imported'; result: StatementResult; error?: unknown } & Reading);

export function useImport() {
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });

  async function preview({ file, encoding }: Reading) {
    setStep({ name: 'reading', file, encoding });
    try {
      if ((file.size ?? 0) > limits.sheetBytes) throw new Refusal('SHEET_TOO_LARGE');
      const result = await media.importStatement(file.uri, { dryRun: true, encoding });
      setStep({ name: 'previewing', file, encoding, result });
    } catch (error) {
      setStep({ name: 'refused', file, encoding, error });
    }
  }

  async function choose() {
    const file = await pickSheet();
    if (file) await preview({ file, encoding: 'utf-8' });
  }

  async function commit() {
    if (step.name !== 'previewing') return;
    setStep({ ...step, name: 'importing', error: undefined });
    try {
      const result = await change(media.importStatement(step.file.uri, { dryRun: false, encoding: step.encoding }));
      setStep({ ...step, name: 'imported', result });
    } catch (error) {
      setStep({ ...step, error });
    }
  }

  return { step, choose, preview, commit };
}
