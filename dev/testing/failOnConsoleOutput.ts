import { format } from 'node:util';

let messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...consoleArguments) =>
    messages.push(`console.${method}: ${format(...consoleArguments)}`);
}

afterEach(() => {
  const testMessages = messages;
  messages = [];
  if (testMessages.length > 0) throw new Error(testMessages.join('\n\n'));
});
