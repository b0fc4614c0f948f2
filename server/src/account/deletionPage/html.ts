import type { Language } from '@story/core';
import { escape } from 'es-toolkit';
import { WORDINGS, type Wording } from './wordings.ts';

const STYLE = `
  :root { color-scheme: light dark; font: 1.1rem/1.5 system-ui, sans-serif }
  main { max-width: 28rem; margin: 2rem auto; padding: 0 1rem }
  input, button { box-sizing: border-box; width: 100%; margin: .4rem 0; padding: .7rem; font: inherit }
  [role=alert] { padding-left: .8rem; border-left: .3rem solid crimson; font-weight: bold }`;

/** What the page shows under its title. */
export type Step = (words: Wording) => string;

export function page(language: Language, step: Step, problem?: keyof Wording): string {
  const words = WORDINGS[language];
  return `<!doctype html>
    <html lang="${language}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${words.title} · Bilingual Kids Story</title>
    <style>${STYLE}</style>
    <main>
      <p>Bilingual Kids Story</p>
      <h1>${words.title}</h1>
      ${problem ? `<p role="alert">${words[problem]}</p>` : ''}
      ${step(words)}
    </main>`;
}

export const askForEmail: Step = (words) => `
  <p>${words.warning}</p>
  <p>${words.subscription}</p>
  <form method="post">
    <label>${words.email}<input name="email" type="email" autocomplete="email" required></label>
    <button>${words.sendCode}</button>
  </form>`;

export function askForCode(email: string): Step {
  const emailField = `<input name="email" type="hidden" value="${escape(email)}">`;
  return (words) => `
    <p>${words.warning}</p>
    <form method="post">
      ${emailField}
      <label>
        ${words.code}<input name="code" inputmode="numeric" autocomplete="one-time-code" required>
      </label>
      <button>${words.confirm}</button>
    </form>
    <form method="post">${emailField}<button>${words.sendCode}</button></form>`;
}

export const sayDone: Step = (words) => `<p>${words.done}</p>`;
