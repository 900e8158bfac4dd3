import { createHash } from 'node:crypto';
import { jest } from '@jest/globals';
import axios, { AxiosError } from 'axios';
import { File } from 'expo-file-system';

/** Gives a server from `startServer` its two file routes. Call it before the app opens. */
export function serveFiles(server) {
  const files = {
    stored: new Map(),
    uploads: 0,
    /** While set, every upload gets this `{ status, body }`. */
    answer: undefined,
    /** Stores a file as a member's upload, and gives the fields with which a record cites it. */
    add(memberId, content, mime = 'application/pdf') {
      const fileKey = createHash('sha256').update(memberId).update(content).digest('hex');
      const fields = { fileKey, mime, sizeBytes: content.length };
      files.stored.set(fileKey, content);
      server.ledger.state.uploads.set(fileKey, { ...fields, memberId });
      return fields;
    },
  };

  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    _,
    { headers, mimeType },
  ) {
    if (!server.online) throw new Error('No network');
    files.uploads++;
    if (files.answer) return files.answer;
    const memberId = headers.Authorization.replace('Bearer ', '');
    return {
      status: 201,
      body: JSON.stringify(files.add(memberId, Buffer.from(await this.bytes()), mimeType)),
    };
  });

  const others = axios.defaults.adapter;
  axios.defaults.adapter = async (config) => {
    if (!config.url.startsWith('/files/')) return others(config);
    if (!server.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const [from, to] = config.headers.Range.match(/\d+/g).map(Number);
    const part = files.stored.get(config.url.split('/').at(-1)).subarray(from, to + 1);
    return { status: 206, headers: {}, config, data: Uint8Array.from(part).buffer };
  };
  return files;
}
