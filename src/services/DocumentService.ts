import { timestamp, type Context } from './context';
import { documentRules, type InputOf } from '../domain/formRules';
import type { TextDocument } from '../domain/records';
import { isBlank } from '../domain/text';
import { accept, InvalidInput, problemsWith } from '../domain/validation';

export type DocumentInput = InputOf<typeof documentRules>;

export class DocumentService {
  constructor(private readonly context: Context) {}

  list(): Promise<TextDocument[]> {
    return this.context.database.read(({ documents }) => documents.previews());
  }

  /** Null for one that is not saved yet. */
  open(id: string): Promise<TextDocument | null> {
    return this.context.database.read(({ documents }) => documents.get(id));
  }

  /**
   * Unchanged text keeps its date, and a new document with no text is dropped. A field over its
   * limit is refused only after the other one has been saved.
   */
  async save(id: string, input: DocumentInput, isNew = true): Promise<void> {
    const problems = problemsWith(documentRules, input);
    await this.context.database.writeQuietly(async ({ documents }) => {
      const stored = await documents.get(id);
      const savable = (field: keyof DocumentInput): string =>
        problems.some((problem) => problem.field === field)
          ? (stored?.[field] ?? '')
          : input[field];
      const { title, body } = accept(documentRules, {
        title: savable('title'),
        body: savable('body'),
      });
      if (isNew && isBlank(title + body)) return documents.remove(id);
      if (title === stored?.title && body === stored.body) return;
      const now = timestamp(this.context);
      await documents.put({ id, title, body, createdAt: stored?.createdAt ?? now, updatedAt: now });
    });
    if (problems.length > 0) throw new InvalidInput(problems);
  }

  remove(id: string): Promise<void> {
    return this.context.database.write(({ documents }) => documents.remove(id));
  }
}
