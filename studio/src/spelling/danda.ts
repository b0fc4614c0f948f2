/** Hindi's full stop, single or double, or the bar that is often typed in its place. */
export const DANDA = '[।॥|]';
