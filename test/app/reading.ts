import { bundledStories } from '@story/app/assets/bundle/stories.ts';
import type { AgeBand, Answer, Language, Line, Question, Story } from '@story/core';
import { screen } from '@testing-library/react-native';
import { compact } from 'es-toolkit';
import { tap, tapLabelled, type } from './user.ts';

export const APPU = bundled('appu-and-the-moon');
export const CROW = bundled('the-thirsty-crow');
export const LAMP = bundled('the-last-lamp');

function bundled(id: string): Story {
  const story = bundledStories.find(({ summary }) => summary.id === id);
  if (!story) throw new Error(`${id} is not bundled.`);
  return story;
}

export function titleOf({ summary }: Story, language: Language = 'en'): string {
  return summary.title[language]?.text ?? '';
}

/** Pages and lines count from 1, as a reader counts them. */
export function lineOf(story: Story, language: Language, page: number, line: number): Line {
  const found = story.content.pages[page - 1]?.lines[language]?.[line - 1];
  if (!found) throw new Error('The story has no such line.');
  return found;
}

export function linesOf({ content }: Story, language: Language = 'en'): Line[] {
  return compact(content.pages.flatMap((page) => page.lines[language]));
}

export async function searchFor(text: string): Promise<void> {
  await tapLabelled('Library');
  await type('Find a story', text);
}

/** From any tab to the story's Story Detail. */
export async function findStory(story: Story): Promise<void> {
  await searchFor(titleOf(story));
  await tap(titleOf(story));
}

type Mode = 'Play' | 'Read' | 'Magic';

export async function openStory(story: Story, mode: Mode): Promise<void> {
  await findStory(story);
  await startReading(mode);
}

/** From Story Detail into the player. */
export async function startReading(mode: Mode): Promise<void> {
  await tap(mode);
  await screen.findByLabelText(/^Page \d+ of/);
}

/** Reads a story from its first page until its quiz appears. */
export async function readToTheEnd(story: Story): Promise<void> {
  await openStory(story, 'Read');
  for (let page = 1; page <= story.summary.pageCount; page += 1) await tap('Next page');
  await screen.findByText(/^Question 1 of/);
}

export function questionOnScreen(story: Story, band: AgeBand): Question {
  const question = story.content.quizzes[band].questions.find(({ prompt }) =>
    screen.queryByText(prompt.en?.text ?? ''),
  );
  if (!question) throw new Error(`No question of the ${band} quiz is on screen.`);
  return question;
}

export function answerTo(question: Question, verdict: 'right' | 'wrong'): Answer {
  const answer = question.answers.find(
    ({ id }) => (id === question.rightAnswerId) === (verdict === 'right'),
  );
  if (!answer) throw new Error(`The question has no ${verdict} answer.`);
  return answer;
}

export async function tapAnswer(answer: Answer): Promise<void> {
  await tap(answer.label.en?.text ?? '');
}

/** Answers each question in turn, and gives the questions that were asked. */
export async function answerQuiz(
  story: Story,
  band: AgeBand,
  verdicts: ('right' | 'wrong')[],
): Promise<Question[]> {
  const asked = [];
  for (const verdict of verdicts) {
    const question = questionOnScreen(story, band);
    asked.push(question);
    await tapAnswer(answerTo(question, verdict));
    await tap('Next');
  }
  await screen.findByText(/^\d of \d right$/);
  return asked;
}
