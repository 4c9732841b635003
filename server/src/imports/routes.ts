import { getImportProgress, previewImport, runImport, uploadImport } from '@pumpside/domain/api/imports';
import { Mutex } from 'async-mutex';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { serve } from '../management/serve';
import { importRows, previewFile, readProgress, storeFile } from './imports';

export const importRoutes: Routes = async (app, { db }) => {
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  // A process works on one file at a time, which bounds its memory and leaves the other connections to the tills.
  const turn = new Mutex();
  serve(app, uploadImport, request => turn.runExclusive(() => storeFile(db, staffOf(request), request.body as Uint8Array)));
  serve(app, previewImport, request => turn.runExclusive(() => previewFile(db, staffOf(request), request.params.id, request.body)));
  serve(app, runImport, request => turn.runExclusive(() => importRows(db, staffOf(request), request.params.id, request.body)));
  serve(app, getImportProgress, request => readProgress(db, staffOf(request), request.params.id));
};
