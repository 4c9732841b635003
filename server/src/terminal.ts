import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { passwordSchema } from '@pumpside/domain/api/auth';
import type { z } from 'zod';

interface Question<Answer> {
  label: string;
  rule: z.ZodType<Answer, string>;
  /** Says what to do about an answer that breaks the rule. */
  help: string;
  /** An answer from the command line. */
  given?: string;
  secret?: true;
}
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer>;

export const isTerminal = process.stdin.isTTY === true;

/** On a terminal, a wrong answer is asked for again. In a script, it ends the command. */
export async function converse<Outcome>(talk: (ask: Ask) => Promise<Outcome>): Promise<Outcome> {
  let hidden = false;
  const output = new Writable({
    write: (chunk, _encoding, done) => (hidden || !isTerminal ? done() : (process.stdout.write(chunk), done())),
  });
  const prompt = createInterface({ input: process.stdin, output, terminal: isTerminal, historySize: 0 });
  const lines = prompt[Symbol.asyncIterator]();

  async function read({ label, secret }: Question<unknown>): Promise<string> {
    prompt.setPrompt(`${label}: `);
    if (isTerminal) prompt.prompt();
    hidden = secret ?? false;
    const { done, value } = await lines.next();
    hidden = false;
    if (secret) output.write('\n');
    if (done) throw new Error(`${label} is missing.`);
    return value;
  }

  const ask: Ask = async question => {
    const answer = question.rule.safeParse(question.given ?? (await read(question)));
    if (answer.success) return answer.data;
    if (!isTerminal || question.given !== undefined) throw new Error(`${question.label}: ${question.help}`);
    output.write(`${question.help}\n`);
    return ask(question);
  };
  return talk(ask).finally(() => prompt.close());
}

/** A password is never an argument, where other users of the machine and the shell's history would see it. */
export async function askForPassword(ask: Ask): Promise<string> {
  const help = `Use ${passwordSchema.minLength} to ${passwordSchema.maxLength} characters.`;
  const question = { label: 'Password', rule: passwordSchema, help, secret: true } as const;
  const password = await ask(question);
  if (isTerminal && (await ask({ ...question, label: 'Password again' })) !== password) throw new Error('The passwords differ.');
  return password;
}
