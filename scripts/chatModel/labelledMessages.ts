import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TOPICS } from '../../core/mental/topics';
import { SYNONYM_GROUPS } from '../../server/mentalCoaching/classifier/synonymGroups';

/** `figurative` messages have no topic; they resemble a crisis message but are not one. */
const LABELS = [...TOPICS, 'crisis', 'figurative'] as const;

export interface LabelledMessage {
  label: (typeof LABELS)[number];
  text: string;
}

/** Reads a directory that has one file per label and one message per line. */
export function readLabelledMessages(
  setName: 'examples' | 'heldOut',
): LabelledMessage[] {
  return LABELS.flatMap(label =>
    readFileSync(path.join(__dirname, setName, `${label}.txt`), 'utf8')
      .trim()
      .split(/\r?\n/)
      .map(text => ({ label, text })),
  );
}

export function hasTopic({ label }: LabelledMessage): boolean {
  return label !== 'crisis' && label !== 'figurative';
}

export function hashTrainingData(messages: readonly LabelledMessage[]): string {
  return createHash('sha256')
    .update(JSON.stringify([messages, SYNONYM_GROUPS]))
    .digest('hex');
}
