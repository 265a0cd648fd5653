import { documentSchema } from '../entities/document.ts';
import { emptyResponse, idParams, type Route } from './route.ts';

export const documentRoutes = {
  renderDocument: {
    method: 'PUT',
    path: '/v1/documents/:id',
    summary: "Draw the pages of the PDF uploaded as `{id}/document.pdf`, in place of the account's last one",
    params: idParams,
    response: documentSchema,
  },
  document: {
    method: 'GET',
    path: '/v1/documents/:id',
    summary: 'The pages drawn so far, or why the PDF was refused',
    params: idParams,
    response: documentSchema,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/v1/documents/:id',
    summary: 'Delete a PDF and its pages',
    params: idParams,
    response: emptyResponse,
  },
} as const satisfies Record<string, Route>;
