import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type Database from 'better-sqlite3';
import { runWriteTransaction } from './writeTransaction';

/** Indexing this much text takes about 25 ms, during which the daemon serves nothing else. */
const CHARACTERS_PER_STEP = 128 * 1024;

interface Message {
  id: number;
  text: string;
}

function readNextMessages(database: Database.Database): Message[] {
  const selectMessages = database.prepare<[], Message>(
    `SELECT id, json ->> 'text' AS text FROM unindexed_events CROSS JOIN events USING (id) ORDER BY id`,
  );
  const messages: Message[] = [];
  let characterCount = 0;
  for (const message of selectMessages.iterate()) {
    messages.push(message);
    characterCount += message.text.length;
    if (characterCount >= CHARACTERS_PER_STEP) break;
  }
  return messages;
}

function indexMessages(database: Database.Database, messages: Message[]): void {
  const insertMessage = database.prepare('INSERT INTO message_index (rowid, text) VALUES (?, ?)');
  const markIndexed = database.prepare('DELETE FROM unindexed_events WHERE id = ?');
  runWriteTransaction(database, () => {
    for (const { id, text } of messages) {
      insertMessage.run(id, text);
      markIndexed.run(id);
    }
  });
}

/** Adds every stored message that the search index lacks, in steps between which other work runs. */
export async function updateMessageIndex(database: Database.Database): Promise<void> {
  while (database.open) {
    const messages = readNextMessages(database);
    if (messages.length === 0) return;
    indexMessages(database, messages);
    await yieldToEventLoop();
  }
}
