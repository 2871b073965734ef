import { timestamp, type Context } from './context';
import { documentRules, type InputOf } from '../domain/formRules';
import type { DocumentHeading, TextDocument } from '../domain/records';
import { accept } from '../domain/validation';

export type DocumentInput = InputOf<typeof documentRules>;

export class DocumentService {
  constructor(private readonly context: Context) {}

  list(): Promise<DocumentHeading[]> {
    return this.context.database.read(({ documents }) => documents.headings());
  }

  /** Null for one that is not saved yet. */
  open(id: string): Promise<TextDocument | null> {
    return this.context.database.read(({ documents }) => documents.get(id));
  }

  /** Unchanged text keeps its date, and a new document with no text is dropped. */
  save(id: string, input: DocumentInput, isNew = true): Promise<void> {
    return this.context.database.writeQuietly(async ({ documents }) => {
      const { title, body } = accept(documentRules, input);
      if (isNew && title === '' && body.trim() === '') return documents.remove(id);
      const stored = await documents.get(id);
      if (title === stored?.title && body === stored.body) return;
      const now = timestamp(this.context);
      await documents.put({ id, title, body, createdAt: stored?.createdAt ?? now, updatedAt: now });
    });
  }

  remove(id: string): Promise<void> {
    return this.context.database.write(({ documents }) => documents.remove(id));
  }
}
