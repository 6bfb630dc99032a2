import { download } from '@/platform/download';
import { toApiError } from './errors';
import { apiUrl, request, shownWorkspaceId, transport } from './http';
import { tokens } from './tokens';

// Like exportFile, for a ZIP of any size and with no time limit.
export async function openArchive(url, name, params) {
  // An ordinary call first, which renews a token that has expired.
  await request({ url: '/me' });
  const headers = { Authorization: `Bearer ${tokens.get().accessToken}`, 'Workspace-Id': shownWorkspaceId() };
  const response = await download(transport.getUri({ baseURL: apiUrl(), url, params }), {
    headers,
    name,
    mimeType: 'application/zip',
  }).catch(() => {
    throw toApiError({});
  });
  if (!response.ok)
    throw toApiError({ response: { status: response.status, data: await response.json().catch(() => null) } });
}
