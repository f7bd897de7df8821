import testLogins from '../seed/test-logins.json';
import { INBOX_URL, PREVIEW_URL } from '../settings';
import { startDevStack } from './dev-stack';
import { runCommand } from './processes';

runCommand(async () => {
  console.log('Starting the emulators and Metro. The first start takes a minute or two.');
  await startDevStack();
  console.log(
    `\nKinlatch is running. Ctrl-C stops it.\n\n  Preview  ${PREVIEW_URL}\n  Inbox    ${INBOX_URL}\n`,
  );
  console.log('Test logins (the sign-in code arrives in the inbox):\n');
  for (const { email, description } of Object.values(testLogins)) {
    console.log(`  ${email.padEnd(22)} ${description}`);
  }
  return new Promise<number>(() => {});
});
