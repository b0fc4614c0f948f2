import {
  ageBandOf,
  languagesOf,
  mediaOfPage,
  mediaOfQuiz,
  yearOf,
  type MediaPath,
} from '@story/core';
import { mediaOfFilmPage } from '@story/core/magic';
import { todayOn } from '../../../device/clock.ts';
import { stopAll, type Companion } from './reading.ts';

const URGENT_PAGES = 2;

/**
 * Fetches the next pages at once, and the rest of the story and its quiz at leisure. A child then
 * reaches the end even if the connection drops or the daily story's time runs out.
 */
export const fetchAhead: Companion = ({ playback, family, phone, child, content, film, pair }) => {
  const { media } = family;
  const { pages, pageIndex: firstPage } = playback.queue.getState();
  const mediaByPage = pages.map((page, index): MediaPath[] => {
    const filmPage = film?.pages[index];
    return [...mediaOfPage(page), ...(filmPage ? mediaOfFilmPage(filmPage) : [])];
  });
  const band = ageBandOf(child.birthYear, yearOf(todayOn(phone.services.clock)));
  const quizMedia = mediaOfQuiz(content.quizzes[band], languagesOf(pair));

  function hurry(pageIndex: number): void {
    media.loadAhead(mediaByPage.slice(pageIndex, pageIndex + URGENT_PAGES).flat());
  }

  hurry(firstPage);
  const leisure = new AbortController();
  void media.loadOneByOne([...mediaByPage.slice(firstPage).flat(), ...quizMedia], leisure.signal);
  const stopFollowing = playback.queue.subscribe(({ pageIndex }, before) => {
    if (pageIndex !== before.pageIndex) hurry(pageIndex);
  });
  return stopAll([stopFollowing, () => leisure.abort(), media.trimCache]);
};
