import { put, useWrite } from '@/api';

export const useSplit = (id) => useWrite((plan) => put(`/documents/${id}/instalments`, plan));
