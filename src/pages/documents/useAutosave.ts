import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { explain, type Failure } from '../../domain/errors';
import { InvalidInput } from '../../domain/validation';
import { usePresence } from '../../hooks/usePresence';
import { useServices } from '../../hooks/useServices';
import type { DocumentInput } from '../../services/DocumentService';

const PAUSE_MS = 700;

interface Autosave {
  unsaved: boolean;
  failure: Failure | null;
  /** Whether the text is now stored. */
  saveNow: () => Promise<boolean>;
  remove: () => Promise<void>;
}

/** Saves on a pause in typing, on going to the background and on unmounting, as at a relock. */
export function useAutosave(
  id: string,
  opened: DocumentInput | null,
  typed: DocumentInput,
): Autosave {
  const { documents } = useServices();
  const [isNew] = useState(opened === null);
  const [saved, setSaved] = useState(opened ?? { title: '', body: '' });
  const [failure, setFailure] = useState<Failure | null>(null);
  // Once a delete has begun, a late save would bring the document back.
  const removed = useRef(false);
  const unsaved = typed.title !== saved.title || typed.body !== saved.body;

  const saveNow = async (): Promise<boolean> => {
    if (removed.current) return true;
    try {
      await documents.save(id, typed, isNew);
      setSaved(typed);
      setFailure(null);
      return true;
    } catch (error) {
      // Text over a limit already has its message beside the field.
      setFailure(error instanceof InvalidInput ? null : explain(error));
      return false;
    }
  };

  const flush = useEffectEvent(() => void saveNow());
  useEffect(() => {
    if (!unsaved) return;
    const timer = setTimeout(() => flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, unsaved]);
  useEffect(() => () => flush(), []);
  usePresence('background', () => void saveNow());

  const remove = (): Promise<void> => {
    removed.current = true;
    return documents.remove(id).catch((error: unknown) => {
      removed.current = false;
      throw error;
    });
  };
  return { unsaved, failure, saveNow, remove };
}
