/** How long a pull waits for news: under the 60 s after which proxies commonly cut a request. */
export const WAIT_SECONDS = 55;

/** How often an idle app asks when each vessel was last heard from. Silence is counted in days. */
export const VESSEL_SYNCS_MINUTES = 15;
