export { expectGone, expectText, fill, goTo, openApp, press, sync } from './app';
export { crewedVessel, refusal, startServer } from './server';
