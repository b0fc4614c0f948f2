import {
  OPEN_MEDIA_FOLDER,
  type AgeBand,
  type Answer,
  type Question,
  type Quiz,
} from '@story/core';
import { invariant, sortBy } from 'es-toolkit';
import { hashOf } from '../hash.ts';
import type { AnswerSource, QuestionSource } from '../library/quiz.ts';
import type { Library } from '../library/readLibrary.ts';
import type { StorySource } from '../library/story.ts';
import type { Wording } from '../library/wordings.ts';
import type { MediaSet } from './mediaSet.ts';

const ANSWER_PICTURE_WIDTH = 384;
const ANSWER_ID_LENGTH = 12;

export interface StoryBuild {
  story: StorySource;
  pictures: Library['pictures'];
  spellings: Library['spellings'];
  media: MediaSet;
}

export async function buildQuiz(band: AgeBand, build: StoryBuild): Promise<Quiz> {
  const id = `${build.story.id}-${band}`;
  const questions = build.story.questions
    .filter((question) => question.band === band)
    .map((question, index) => buildQuestion(`${id}-${index + 1}`, question, build));
  return { id, questions: await Promise.all(questions) };
}

async function buildQuestion(
  id: string,
  source: QuestionSource,
  build: StoryBuild,
): Promise<Question> {
  const answers = await Promise.all(source.answers.map((answer) => buildAnswer(id, answer, build)));
  const [right] = answers;
  invariant(right, `Question ${id} has no answers.`);
  return {
    id,
    kind: source.kind,
    prompt: build.media.addPhrase(build.story.id, source.prompt),
    // Sorted, so that their order does not tell which answer is right.
    answers: sortBy(answers, ['id']),
    rightAnswerId: right.id,
  };
}

async function buildAnswer(
  questionId: string,
  answer: AnswerSource,
  { story, pictures, media }: StoryBuild,
): Promise<Answer> {
  if (answer.kind === 'text') {
    const label = media.addPhrase(story.id, answer.label);
    return { id: textAnswerId(questionId, answer.label), label, picture: null };
  }
  const shared = pictures.get(answer.pictureId);
  invariant(shared, `The picture "${answer.pictureId}" is missing.`);
  return {
    id: answer.pictureId,
    label: media.addPhrase(OPEN_MEDIA_FOLDER, shared.label),
    picture: await media.addPicture(OPEN_MEDIA_FOLDER, shared.picture, ANSWER_PICTURE_WIDTH),
  };
}

function textAnswerId(questionId: string, label: Wording[]): string {
  const texts = label.map(({ text }) => text);
  return hashOf(JSON.stringify([questionId, texts])).slice(0, ANSWER_ID_LENGTH);
}
