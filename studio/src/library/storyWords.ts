import { compact } from 'es-toolkit';
import type { WrittenScript } from './clips.ts';
import type { Problems } from './problems.ts';
import { readQuestions, type QuestionSource } from './quiz.ts';
import { languagesIn, readStoryText, type StoryText } from './storyText.ts';
import type { Wording } from './wordings.ts';

/** All of a story that is spoken, which can be narrated before anything is drawn. */
export interface StoryWords {
  texts: StoryText[];
  questions: QuestionSource[];
  script: WrittenScript;
}

export function readStoryWords(folder: string, problems: Problems): StoryWords {
  const languages = languagesIn(folder, problems);
  const texts = compact(languages.map((language) => readStoryText(folder, language, problems)));
  const questions = readQuestions(folder, languages, problems);
  const utterances = [...texts.flatMap(spokenInText), ...questions.flatMap(spokenInQuestion)];
  return { texts, questions, script: { folder, utterances } };
}

function spokenInText({ title, pages }: StoryText): Wording[] {
  return [title, ...pages.flatMap(({ lines }) => compact(lines))];
}

function spokenInQuestion({ prompt, answers }: QuestionSource): Wording[] {
  return [...prompt, ...answers.flatMap((answer) => (answer.kind === 'text' ? answer.label : []))];
}
