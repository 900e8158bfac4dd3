/** A phone keeps the layout of a screen that another has covered, so nothing needs holding still. */
export { Fragment as WhileInFront } from 'react';
