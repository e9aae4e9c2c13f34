import { useState } from 'react';

export interface Question<Answer = unknown> {
  title: string;
  message: string;
  answers: { label: string; value: Answer }[];
}

export type OpenQuestion = Question & { settle(answer: { value: unknown } | null): void };

/** Thrown through a save whose question the user turned away from. Nothing is saved, and nothing is shown. */
export class Abandoned extends Error {}

export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer>;

/** Lets a save stop to ask something. */
export function useQuestion(): { question: OpenQuestion | null; ask: Ask } {
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  function ask<Answer>(asked: Question<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) =>
      setQuestion({
        ...asked,
        settle(answer) {
          setQuestion(null);
          if (answer) resolve(answer.value as Answer);
          else reject(new Abandoned());
        },
      }),
    );
  }
  return { question, ask };
}

/** A question whose only answers are to save as it is, or to go back. */
export function doubt(message: string, label: string): Question<true> {
  return { title: label, message, answers: [{ label, value: true }] };
}
