import { AxiosError } from 'axios';

/** An axios adapter over a bad link. While a request is out, life goes on elsewhere. */
export const linkOf = (world, device) => async (config) => {
  const { dice, server } = world;
  const strikes = (probability) => world.stormy && dice.chance(probability);
  const lost = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  function arriving({ status, data }, type = 'application/json') {
    const response = {
      status,
      data: JSON.stringify(data),
      config,
      headers: { 'content-type': type },
    };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  }

  if (world.stormy && (device.offline || strikes(0.04))) throw lost();
  if (strikes(0.03))
    return arriving({ status: dice.pick([200, 401, 403]), data: 'Marina Wi-Fi' }, 'text/html');
  if (strikes(0.05)) world.strays.push({ ...config, headers: { ...config.headers } });

  const reply = await server.answer(config).catch(world.fail);
  if (strikes(0.08)) await world.meanwhile().catch(world.fail);
  if (strikes(0.06)) throw lost();
  return arriving(reply);
};
