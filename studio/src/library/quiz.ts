import { join } from 'node:path';
import { AGE_BANDS, type AgeBand, type Language } from '@story/core';
import { difference, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from './limits.ts';
import type { Place, Problems } from './problems.ts';
import { isLanguage, nameOf, readWordings, type Wording } from './wordings.ts';
import { readYamlFile, type Entry } from './yamlFile.ts';

const FEWEST_QUESTIONS = 3;
const PICTURE_BAND: AgeBand = '3-5';
const DEEPER_BAND: AgeBand = '9-12';
const WRONG_ANSWERS_RULE = 'Give a list of two or three wrong answers.';

const readLater = z.unknown().optional();

const bandSchema = z
  .array(readLater)
  .min(FEWEST_QUESTIONS, `A band needs at least ${FEWEST_QUESTIONS} questions.`)
  .max(LIMITS.questionsInBand, `A band may have at most ${LIMITS.questionsInBand} questions.`);

const quizSchema = z.record(z.enum(AGE_BANDS), bandSchema);

const pictureQuestionSchema = z.strictObject({
  ask: readLater,
  right: readLater,
  wrong: z
    .array(readLater, WRONG_ANSWERS_RULE)
    .min(2, WRONG_ANSWERS_RULE)
    .max(3, WRONG_ANSWERS_RULE),
});

const textQuestionSchema = pictureQuestionSchema.extend({
  deeper: z.boolean('Write true or false.').optional(),
});

const pictureIdSchema = z.string(`An answer for ${PICTURE_BAND} is the id of a picture.`);

export type AnswerSource =
  { kind: 'picture'; pictureId: string; place: Place } | { kind: 'text'; label: Wording[] };

export interface QuestionSource {
  band: AgeBand;
  kind: 'picture' | 'text' | 'deeper';
  prompt: Wording[];
  /** The right one comes first. */
  answers: AnswerSource[];
}

export function readQuestions(
  folder: string,
  languages: Language[],
  problems: Problems,
): QuestionSource[] {
  const root = readYamlFile(join(folder, 'quiz.yaml'), problems);
  if (!root) return [];
  root.parse(quizSchema);
  const questions = AGE_BANDS.flatMap((band) => {
    const entries = root.child(band).children().slice(0, LIMITS.questionsInBand);
    return entries.map((entry) => readQuestion(entry, band, languages));
  });
  if (!questions.some(({ band, kind }) => band === DEEPER_BAND && kind === 'deeper')) {
    root.child(DEEPER_BAND).report(`${DEEPER_BAND} needs a question marked "deeper: true".`);
  }
  for (const { answers } of questions) checkAnswersDiffer(answers, problems);
  checkNoTextIsLost(root, languages);
  return questions;
}

function readQuestion(entry: Entry, band: AgeBand, languages: Language[]): QuestionSource {
  const prompt = readWordings(entry.child('ask'), languages);
  if (band === PICTURE_BAND) {
    entry.parse(pictureQuestionSchema);
    return { band, kind: 'picture', prompt, answers: answersOf(entry).flatMap(readPictureAnswer) };
  }
  entry.parse(textQuestionSchema);
  return {
    band,
    kind: entry.child('deeper').value === true ? 'deeper' : 'text',
    prompt,
    answers: answersOf(entry).map((answer) => ({
      kind: 'text',
      label: readWordings(answer, languages),
    })),
  };
}

function answersOf(question: Entry): Entry[] {
  const right = question.child('right');
  const wrong = question.child('wrong').children();
  if (right.value) return [right, ...wrong];
  question.report('This question has no right answer.');
  return wrong;
}

function readPictureAnswer(entry: Entry): AnswerSource[] {
  const pictureId = entry.parse(pictureIdSchema);
  return pictureId === null ? [] : [{ kind: 'picture', pictureId, place: entry.place }];
}

function checkAnswersDiffer(answers: AnswerSource[], problems: Problems): void {
  const written = answers.flatMap(
    (answer): { text: string; place: Place; language?: Language }[] =>
      answer.kind === 'text' ? answer.label : [{ text: answer.pictureId, place: answer.place }],
  );
  const firsts = uniqBy(written, ({ language, text }) => `${language} ${text.toLowerCase()}`);
  for (const { text, place } of difference(written, firsts)) {
    problems.add(place, `"${text}" is already an answer to this question.`);
  }
}

/** A story may lack a language, but not one that its quiz was translated into. */
function checkNoTextIsLost(quiz: Entry, languages: Language[]): void {
  const questions = quiz.children().flatMap((band) => band.children());
  const wordings = questions.flatMap((question) => question.child('ask').children());
  for (const { key, report } of uniqBy(wordings, ({ key }) => key)) {
    if (isLanguage(key) && !languages.includes(key)) {
      report(`The quiz is in ${nameOf(key)} too, but the story has no ${key}.md.`);
    }
  }
}
