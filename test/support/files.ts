/** Posts `content` to /files as `user`. */
export async function upload(server, user, content, name = 'manual.pdf', field = 'file') {
  const body = new FormData();
  body.append(field, new Blob([content]), name);
  const headers = { authorization: `Bearer ${user.accessToken}` };
  const reply = await fetch(`${server.url}/files`, { method: 'POST', headers, body });
  return { status: reply.status, body: await reply.json() };
}

export const MANUAL = {
  title: 'Watermaker manual',
  category: 'manual',
  tags: ['engine room'],
  uploadedAt: '2026-05-04T09:30:00.000Z',
};
