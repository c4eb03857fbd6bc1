import { TOPICS, type Topic } from '../../core/mental/topics';
import { prependReply, type Turn } from './chatState';
import { DIALOGUES } from './dialogues';
import {
  renderParagraphs,
  type Answer,
  type ArcherContext,
  type Sentence,
} from './dialogues/dialogue';

export function offerTopics(
  text: string,
  topics: readonly Topic[] = TOPICS,
): Turn {
  return {
    replies: [{ text }],
    state: { kind: 'topicMenu', topics: [...topics] },
  };
}

function askQuestion(
  topic: Topic,
  questionId: string,
  context: ArcherContext,
  remark?: Sentence,
): Turn {
  const question = DIALOGUES[topic].questions[questionId];
  return {
    replies: [{ text: renderParagraphs([remark, question?.text], context) }],
    state: { kind: 'question', topic, questionId },
  };
}

/** `preamble` is shown before the dialogue's introduction. */
export function startDialogue(
  topic: Topic,
  context: ArcherContext,
  preamble?: string,
): Turn {
  return prependReply(
    {
      text: renderParagraphs(
        [preamble, ...DIALOGUES[topic].introduction],
        context,
      ),
    },
    askQuestion(topic, 'first', context),
  );
}

export function followAnswer(
  topic: Topic,
  { remark, next }: Answer,
  context: ArcherContext,
): Turn {
  if (typeof next === 'string')
    return askQuestion(topic, next, context, remark);
  const { text, summary, action } = next;
  return {
    replies: [{ text: renderParagraphs([remark, ...text], context), action }],
    state: { kind: 'finished' },
    outcome: { topic, summary, action },
  };
}
