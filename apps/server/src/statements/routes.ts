import { importStatement, previewStatement, requireStaff } from '@tackle/backend';
import { limits, readRequest, statementQuery } from '@tackle/core';
import type { FastifyInstance } from 'fastify';
import type { Host } from '../host';
import { uploadRoute } from '../http/file-uploads';

export const statementRoute = (app: FastifyInstance, host: Host): Promise<void> =>
  uploadRoute(app, host, {
    path: '/admin/statements',
    mostBytes: limits.sheetBytes,
    tooLarge: 'SHEET_TOO_LARGE',
    admit: requireStaff,
    async receive({ bytes, query, userId }) {
      const { backend } = host;
      const { dryRun, encoding } = readRequest(statementQuery, query);
      // Loaded on first use, which keeps the parsers out of start-up.
      const { readStatement } = await import('./read');
      const lines = await readStatement(bytes, { encoding, now: backend.now() });
      return dryRun ? previewStatement(backend, lines) : importStatement(backend, userId, lines);
    },
  });
