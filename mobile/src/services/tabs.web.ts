import type * as phone from './tabs';

export const joinTabs: typeof phone.joinTabs = (name, until, hear) => {
  const channel = new BroadcastChannel(`sternlight-${name}`);
  channel.onmessage = ({ data }) => hear(data as Parameters<typeof hear>[0]);
  until.addEventListener('abort', () => channel.close());
  return {
    tellOthers(message) {
      if (!until.aborted) channel.postMessage(message);
    },
  };
};

export const inOneTab: typeof phone.inOneTab = async (name, until, job) => {
  try {
    await navigator.locks.request(`sternlight-${name}`, { signal: until }, job);
  } catch (error) {
    if (!until.aborted) throw error;
  }
};
