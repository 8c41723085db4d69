let lastPrompt: Promise<unknown> = Promise.resolve();

/** Android answers a permission request with a refusal if another is still on screen. */
export function askInTurn<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  const prompt = lastPrompt.then(() => ask());
  lastPrompt = prompt.catch(() => undefined);
  return prompt;
}
