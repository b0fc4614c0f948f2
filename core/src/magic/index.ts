export { parallaxOf, STAGE, viewAt, type Size } from './camera.ts';
export { mediaOfFilm, mediaOfFilmPage } from './media.ts';
export { atRest, placingAt, type Moment, type Placing } from './motion.ts';
export { momentOf, tellingOf, type Telling } from './telling.ts';
